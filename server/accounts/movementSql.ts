import type { MovementFilter } from '../../domain/accounts/movementFilter';
import { searchTerms } from '../../domain/accounts/searchTerms';
import type { Bind } from '../database/bind';

export const MOVEMENT_COLUMNS = `id::text, account_id, booking_date, value_date, amount_cents,
  description, counterparty, category, operation_id, pending`;

export const BOOKED =
  '(select *, id as position, false as pending from entries) booked';

// A hold's position is a time, which exceeds any entry's id and so leads its day.
export const PENDING = `(
  select id, account_id, placed_on as booking_date, placed_on as value_date,
    -amount_cents as amount_cents, description, counterparty, category, operation_id, search,
    (extract(epoch from placed_at) * 1000)::bigint as position, true as pending
  from holds) held`;

/** Each condition is on a column of the index, so that a search reads no table rows. */
export function conditionsOf(filter: MovementFilter, bind: Bind) {
  const {
    search = '',
    from,
    to,
    minCents,
    maxCents,
    direction,
    category,
  } = filter;
  return [
    from && `booking_date >= ${bind(from)}`,
    to && `booking_date <= ${bind(to)}`,
    minCents !== undefined && `abs(amount_cents) >= ${bind(minCents)}`,
    maxCents !== undefined && `abs(amount_cents) <= ${bind(maxCents)}`,
    direction && `amount_cents ${direction === 'in' ? '>' : '<'} 0`,
    category && `category = ${bind(category)}`,
    ...searchTerms(search).map(
      ({ text, amountsCents }) =>
        `(strpos(search, ${bind(text)}) > 0 or abs(amount_cents) = any(${bind(amountsCents)}))`,
    ),
  ].filter(Boolean);
}
