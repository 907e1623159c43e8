import { addMonths, romeDay } from '../../domain/calendar/days';
import * as api from '../../domain/collections/api';
import * as backoffice from '../../domain/collections/backoffice';
import type { RibaBill } from '../../domain/collections/riba';
import { audit } from '../audit';
import { Problem } from '../http/Problem';
import { route } from '../http/route';
import { findPayerId } from './findPayerId';
import { BILL_COLUMNS, lockBill, requireDue } from './ribaBills';

export const ribaRoutes = [
  route(api.listRibaBills, async ({ customerId }, { db, clock }) => {
    const today = romeDay(clock.now());
    const items = await db.all<RibaBill>(
      `select ${BILL_COLUMNS} from riba_bills where customer_id = $2 and due_date >= $3
       order by due_date, number`,
      [today, customerId, addMonths(today, -api.HISTORY_MONTHS)],
    );
    return { items };
  }),

  route(api.refuseRibaBill, ({ customerId, params }, { db, clock }) =>
    db.transaction(async tx => {
      const at = clock.now();
      const bill = await lockBill(tx, customerId, params.id, at);
      if (bill.status === 'refused') return bill;
      requireDue(bill);
      await tx.run('update riba_bills set refused_at = $2 where id = $1', [
        bill.id,
        at,
      ]);
      await audit(tx, {
        at,
        action: 'RiBa bill refused',
        subject: bill.id,
        customerId,
      });
      return { ...bill, status: 'refused' as const };
    }),
  ),

  route(backoffice.presentRibaBill, async ({ body }, { db, clock }) => {
    const bill = await db.first<RibaBill>(
      `insert into riba_bills (customer_id, account_id, number, creditor, creditor_tax_code,
         description, amount_cents, due_date)
       values ($2, $3, $4, $5, $6, $7, $8, $9) on conflict do nothing returning ${BILL_COLUMNS}`,
      [
        romeDay(clock.now()),
        await findPayerId(db, body.accountId),
        body.accountId,
        body.number,
        body.creditor,
        body.creditorTaxCode,
        body.description,
        body.amountCents,
        body.dueDate,
      ],
    );
    if (!bill) throw Problem.at('number', 'alreadyExists');
    return bill;
  }),

  route(backoffice.readRibaBill, ({ params }, { db, clock }) =>
    db.find<RibaBill>(`select ${BILL_COLUMNS} from riba_bills where id = $2`, [
      romeDay(clock.now()),
      params.id,
    ]),
  ),
];
