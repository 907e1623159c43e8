import { romeDay, romeMoment } from '../../domain/calendar/days';
import type { Queries } from '../database/database';
import { packed } from '../database/packed';
import type { OwnedOperation } from './paymentHandler';

export const OPERATION_COLUMNS = packed(
  'operations',
  `id, customer_id, account_id, kind, payload,
  details, payee, description, amount_cents, fee_cents, execution_date, status, funds, reason,
  reference, provider_reference, vop_result, vop_suggested_name, warning_acknowledged,
  similar_payment_at, created_at, authorised_at, settled_at, returned_at, return_reason`,
);

/** Authorised, and not rejected or failed since. */
export const STANDS = "status in ('pending', 'executed')";

export const findOperation = (
  db: Queries,
  customerId: string,
  operationId: string,
) =>
  db.find<OwnedOperation>(
    `select ${OPERATION_COLUMNS} from operations where id = $2 and customer_id = $1`,
    [customerId, operationId],
  );

/** What counts toward the daily cap of customer $1: all that was authorised since $2 and stands. */
export const SPENT_TODAY = `(
  select coalesce(sum(amount_cents), 0)::bigint from operations
  where customer_id = $1 and authorised_at >= $2 and ${STANDS}) as spent_today_cents`;

export async function spentTodayCents(
  db: Queries,
  customerId: string,
  now: Date,
) {
  const row = await db.find<{ spentTodayCents: number }>(
    `select ${SPENT_TODAY}`,
    [customerId, romeMoment(romeDay(now))],
  );
  return row.spentTodayCents;
}

export const isClaimed = async (db: Queries, claim: string) =>
  (await db.run(`select from operations where claim = $1 and ${STANDS}`, [
    claim,
  ])) > 0;
