import type { Area } from '../area';
import { followOpenOrders, followOrder } from './followOrder';
import { forgetEstimates } from './forgetEstimates';
import { backofficeRoutes, orderRoutes, portfolioRoutes } from './routes';

export const investments: Area = {
  routes: [...portfolioRoutes, ...orderRoutes, ...backofficeRoutes],
  jobs: [followOrder],
  sweeps: [followOpenOrders, forgetEstimates],
  invariants: {
    'Every open purchase, and no other order, holds its highest cost': `
      select id from orders left join holds using (id)
      where coalesce(amount_cents, 0)
        <> case status when 'submitted' then coalesce(max_cents, 0) else 0 end`,
    'Every filled order, and no other, is booked once with its fee': `
      select orders.id from orders
      left join entries on posting_key = 'order:' || orders.id
        and entries.account_id = orders.account_id
      group by orders.id
      having coalesce(sum(amount_cents), 0)
        <> case when status <> 'filled' then 0 when side = 'buy' then -total_cents else total_cents end`,
    'Every position holds the units of its open sales': `
      select customer_id || ' ' || isin as id from (
        select customer_id, isin, held_quantity as quantity from positions
        union all
        select customer_id, isin, -quantity from orders where side = 'sell' and status = 'submitted'
      ) units group by customer_id, isin having sum(quantity) <> 0`,
    'Every position equals its fills and transfers': `
      select customer_id || ' ' || isin as id from (
        select customer_id, isin, -quantity as quantity from positions
        union all
        select customer_id, isin, quantity from position_transfers
        union all
        select customer_id, isin, case side when 'buy' then quantity else -quantity end
        from orders where status = 'filled'
      ) units group by customer_id, isin having sum(quantity) <> 0`,
    'No order has been left unattended': `
      select id from orders
      where status = 'submitted' and next_attempt_at < (select now from clock) - interval '10 minutes'`,
  },
};
