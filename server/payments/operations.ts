import { romeDay, romeMoment } from '../../domain/calendar/days';
import type { Queries } from '../database/database';
import type { OwnedOperation } from './paymentHandler';

export const OPERATION_COLUMNS = `operations.id, operations.customer_id, account_id, kind, payload,
  details, payee, description, amount_cents, fee_cents, execution_date, status, funds, reason,
  reference, provider_reference, vop_result, vop_suggested_name, warning_acknowledged,
  similar_payment_at, operations.created_at, authorised_at, settled_at, returned_at, return_reason`;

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

/** What counts toward the daily cap: all that was authorised today and still stands. */
export async function spentTodayCents(
  db: Queries,
  customerId: string,
  now: Date,
) {
  const { cents } = await db.find<{ cents: number }>(
    `select coalesce(sum(amount_cents), 0)::bigint as cents from operations
     where customer_id = $1 and authorised_at >= $2 and ${STANDS}`,
    [customerId, romeMoment(romeDay(now))],
  );
  return cents;
}

export const isClaimed = async (db: Queries, claim: string) =>
  (await db.run(`select from operations where claim = $1 and ${STANDS}`, [
    claim,
  ])) > 0;
