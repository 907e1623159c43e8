import { romeDay, romeMoment } from '../../domain/calendar/days';
import type { InstantStanding } from '../../domain/transfers/api';
import { findInstantLimitBreach } from '../../domain/transfers/instantLimits';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { STANDS } from '../payments/operations';

/** One row, for the values that `standingValues` gives. */
export const INSTANT_STANDING = `
  select per_payment_cents, per_day_cents, sent_today_cents,
    (select id from operations
     where customer_id = $1 and status = 'pending' and kind = 'instantTransfer'
       and release_hold_at <= $2 limit 1) as unanswered_id
  from (
    select coalesce(sum(amount_cents), 0)::bigint as sent_today_cents from operations
    where customer_id = $1 and authorised_at >= $3 and kind = 'instantTransfer' and ${STANDS}
  ) today
  left join instant_limits on customer_id = $1`;

export const standingValues = (customerId: string, now: Date) => [
  customerId,
  now,
  romeMoment(romeDay(now)),
];

export const findInstantStanding = (
  db: Queries,
  customerId: string,
  now: Date,
) =>
  db.find<InstantStanding>(INSTANT_STANDING, standingValues(customerId, now));

export function enforceInstantRules(
  standing: InstantStanding,
  amountCents: number,
) {
  // Its money was released and may yet be debited, so another could spend it twice.
  if (standing.unansweredId) throw new Problem('instantUnanswered');
  const breach = findInstantLimitBreach(standing, amountCents);
  if (!breach) return;
  const { code, ...facts } = breach;
  throw Problem.at('amountCents', code, facts);
}
