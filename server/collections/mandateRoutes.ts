import { addMonths, romeDay } from '../../domain/calendar/days';
import * as api from '../../domain/collections/api';
import * as backoffice from '../../domain/collections/backoffice';
import type { DirectDebit, Mandate } from '../../domain/collections/mandate';
import { audit } from '../audit';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { route } from '../http/route';
import { collectDirectDebit } from './collectDirectDebit';
import { findPayerId } from './findPayerId';
import { DEBIT_COLUMNS, MANDATE_COLUMNS } from './mandates';

const findMandate = (db: Queries, customerId: string, mandateId: string) =>
  db.find<Mandate>(
    `select ${MANDATE_COLUMNS} from mandates where customer_id = $1 and id = $2`,
    [customerId, mandateId],
  );

export const mandateRoutes = [
  route(api.listMandates, async ({ customerId }, { db }) => ({
    items: await db.all<Mandate>(
      `select ${MANDATE_COLUMNS} from mandates where customer_id = $1 order by creditor, signed_on`,
      [customerId],
    ),
  })),

  route(api.getMandate, async ({ customerId, params }, { db, clock }) => ({
    ...(await findMandate(db, customerId, params.id)),
    debits: await db.all<DirectDebit>(
      `select ${DEBIT_COLUMNS} from direct_debits where mandate_id = $1 and date >= $2
       order by date desc, presented_at desc`,
      [params.id, addMonths(romeDay(clock.now()), -api.HISTORY_MONTHS)],
    ),
  })),

  route(api.revokeMandate, ({ customerId, params }, { db, clock }) =>
    db.transaction(async tx => {
      const at = clock.now();
      const revoked = await tx.run(
        `update mandates set revoked_at = $3
         where customer_id = $1 and id = $2 and revoked_at is null`,
        [customerId, params.id, at],
      );
      if (revoked)
        await audit(tx, {
          at,
          action: 'mandate revoked',
          subject: params.id,
          customerId,
        });
      return findMandate(tx, customerId, params.id);
    }),
  ),

  route(backoffice.registerMandate, async ({ body }, { db }) => {
    const mandate = await db.first<Mandate>(
      `insert into mandates (customer_id, account_id, creditor, creditor_id, mandate_ref,
         category, signed_on)
       values ($1, $2, $3, $4, $5, $6, $7) on conflict do nothing returning ${MANDATE_COLUMNS}`,
      [
        await findPayerId(db, body.accountId),
        body.accountId,
        body.creditor,
        body.creditorId,
        body.mandateRef,
        body.category ?? 'bills',
        body.signedOn,
      ],
    );
    if (!mandate) throw Problem.at('mandateRef', 'alreadyExists');
    return mandate;
  }),

  route(backoffice.collectDirectDebit, collectDirectDebit),
];
