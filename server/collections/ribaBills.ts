import { romeDay } from '../../domain/calendar/days';
import type { RibaBill } from '../../domain/collections/riba';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';

/** Needs today's date as $1. */
export const BILL_COLUMNS = `id, account_id, number, creditor, creditor_tax_code, description,
  amount_cents, due_date, operation_id,
  case when operation_id is not null then 'paid' when refused_at is not null then 'refused'
    when due_date < $1 then 'expired' else 'due' end as status,
  coalesce((select status = 'pending' from operations where id = operation_id), false)
    as unconfirmed`;

const REFUSALS = {
  paid: 'ribaPaid',
  refused: 'ribaRefused',
  expired: 'ribaExpired',
} as const;

/** The lock is what gives a race between paying and refusing one winner. */
export const lockBill = (
  db: Queries,
  customerId: string,
  billId: string,
  now: Date,
) =>
  db.find<RibaBill>(
    `select ${BILL_COLUMNS} from riba_bills where customer_id = $2 and id = $3 for no key update`,
    [romeDay(now), customerId, billId],
  );

export function requireDue(bill: RibaBill) {
  if (bill.status !== 'due') throw new Problem(REFUSALS[bill.status]);
  return bill;
}
