import type { Area } from '../area';
import { answerVop } from './answerVop';
import { clearingRoutes } from './clearingRoutes';
import { cleanUpPayeeChecks } from './payeeChecks';
import { transferRoutes } from './routes';

export const transfers: Area = {
  routes: [...transferRoutes, ...clearingRoutes, answerVop],
  sweeps: [cleanUpPayeeChecks],
  invariants: {
    'Every accepted incoming transfer, and no other, is credited once': `
      select payer_bic || ':' || transaction_id as id from incoming_transfers
      left join entries on posting_key = 'incoming:' || payer_bic || ':' || transaction_id
        and account_id is not null
      where entries.amount_cents is distinct from
        case when reject_reason is null then incoming_transfers.amount_cents end`,
    'Every returned transfer, and no other, is credited back once': `
      select operations.id from operations
      left join entries on posting_key = 'return:' || operations.id
        and entries.account_id = operations.account_id
      where entries.amount_cents is distinct from
        case when returned_at is not null then operations.amount_cents end`,
  },
};
