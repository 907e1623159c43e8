import type { Area } from '../area';
import { dispatchPayment } from './dispatchPayment';
import { paymentRoutes } from './routes';
import { paymentSweeps } from './sweeps';

export const payments: Area = {
  routes: paymentRoutes,
  jobs: [dispatchPayment],
  sweeps: paymentSweeps,
  invariants: {
    'Every executed payment, and no other, is debited once with its fee': `
      select operations.id from operations
      left join entries on posting_key = 'operation:' || operations.id
        and entries.account_id = operations.account_id and entries.amount_cents < 0
      group by operations.id
      having coalesce(-sum(entries.amount_cents), 0)
        <> case status when 'executed' then operations.amount_cents + fee_cents else 0 end`,
    'Every payment that says it holds money, and no other, has its hold': `
      select id from operations left join holds using (id)
      where coalesce(holds.amount_cents, 0)
        <> case funds when 'held' then operations.amount_cents + fee_cents else 0 end`,
    'No payment has been left unattended': `
      select id from operations
      where status = 'pending' and next_attempt_at < (select now from clock) - interval '10 minutes'`,
  },
};
