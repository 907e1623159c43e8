import * as api from '../../domain/transfers/api';
import { returnTransfer } from '../../domain/transfers/backoffice';
import { issueChallenge } from '../auth/issueChallenge';
import { route } from '../http/route';
import { STANDS } from '../payments/operations';
import { changeLimits, limitsApproval } from './changeLimits';
import { findInstantStanding } from './instantStanding';
import { checkPayee } from './payeeChecks';
import { creditReturn } from './sentTransfers';

const TRANSFERS_LOOKED_AT = 200;
const PAYEES_OFFERED = 12;

const RECENT_PAYEES = `
  with latest as (
    select payee as name, destination as iban, authorised_at as last_paid_at from operations
    where customer_id = $1 and authorised_at is not null
      and kind in ('transfer', 'instantTransfer') and ${STANDS} and returned_at is null
    order by authorised_at desc limit ${TRANSFERS_LOOKED_AT}
  )
  select * from (select distinct on (iban) * from latest order by iban, last_paid_at desc) payees
  order by last_paid_at desc limit ${PAYEES_OFFERED}`;

export const transferRoutes = [
  route(api.checkPayee, ({ customerId, body }, services) =>
    checkPayee(services, customerId, body),
  ),

  route(api.listRecentPayees, async ({ customerId }, { db }) => ({
    items: await db.all<api.RecentPayee>(RECENT_PAYEES, [customerId]),
  })),

  route(api.getInstantLimits, ({ customerId }, { db, clock }) =>
    findInstantStanding(db, customerId, clock.now()),
  ),

  route(api.challengeInstantLimits, ({ customerId, body }, services) =>
    issueChallenge(services, limitsApproval(customerId, body), body.method),
  ),

  route(api.setInstantLimits, ({ customerId, body }, services) =>
    changeLimits(services, customerId, body, body.proof),
  ),

  route(returnTransfer, ({ body }, services) => creditReturn(services, body)),
];
