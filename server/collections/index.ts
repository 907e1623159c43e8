import type { Area } from '../area';
import { STANDS } from '../payments/operations';
import { comingUpRoute } from './comingUp';
import { mandateRoutes } from './mandateRoutes';
import { ribaRoutes } from './ribaRoutes';

export const collections: Area = {
  routes: [...ribaRoutes, ...mandateRoutes, comingUpRoute],
  invariants: {
    'Every paid RiBa bill has one payment of its amount, and every such payment its bill': `
      select coalesce(riba_bills.id, paid.id) as id
      from (select id, amount_cents from operations where kind = 'riba' and ${STANDS}) paid
      full join riba_bills on operation_id = paid.id
      where coalesce(operation_id, paid.id) is not null
        and riba_bills.amount_cents is distinct from paid.amount_cents`,
    'Every collected direct debit, and no refused one, is debited once': `
      select direct_debits.id from direct_debits
      left join entries on posting_key = 'directDebit:' || direct_debits.id and leg = 0
      where coalesce(-entries.amount_cents, 0)
        <> case when refusal is null then direct_debits.amount_cents else 0 end`,
  },
};
