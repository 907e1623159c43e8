import type { Movement } from '../../domain/accounts/movement';
import type { MovementFilter } from '../../domain/accounts/movementFilter';
import { DEFAULT_PAGE_SIZE } from '../../domain/api/schemas';
import { isDay } from '../../domain/calendar/days';
import { bindingTo } from '../database/bind';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { findAccount } from './accounts';
import { BOOKED, conditionsOf, MOVEMENT_COLUMNS, PENDING } from './movementSql';

export interface OwnedAccount {
  customerId: string;
  accountId: string;
}

type PageRequest = MovementFilter & { cursor?: string; limit?: number };
type Row = Movement & { position: number };

/** A cursor is the place of the last row read, so newer rows cannot shift a page. */
const cursorOf = (row: Row) => `${row.bookingDate}_${row.position}_${row.id}`;

// JSON leaves out what is undefined, and copying a row whole is far quicker than picking from it.
const toMovement = (row: Row) => ({ ...row, position: undefined }) as Movement;

const BEFORE_FIRST_ROW = '2999-12-31_0_0';

function readCursor(cursor: string) {
  const [, day = '', position, id] =
    /^([\d-]{10})_(\d{1,16})_([\da-f-]{1,36})$/.exec(cursor) ?? [];
  if (!isDay(day)) throw Problem.at('cursor', 'invalid');
  return [day, position, id];
}

export async function pageMovements(
  db: Queries,
  { customerId, accountId }: OwnedAccount,
  {
    cursor = BEFORE_FIRST_ROW,
    limit = DEFAULT_PAGE_SIZE,
    ...filter
  }: PageRequest,
) {
  const values: unknown[] = [customerId, accountId, ...readCursor(cursor)];
  const bind = bindingTo(values);
  const conditions = conditionsOf(filter, bind);
  if (filter.status)
    conditions.push(`pending = ${bind(filter.status === 'pending')}`);
  const filtered = conditions.length > 0;
  const wanted = ['account_id = $2', ...conditions].join(' and ');
  // Hidden from the planner, which expects a short history and would read all of it, then sort.
  const rowsToRead = `(select ${bind(limit + 1)}::int)`;

  const bookedPage = `from ${BOOKED}
    where ${wanted} and (booking_date, position) < ($3, $4)
    order by booking_date desc, position desc limit ${rowsToRead}`;
  const booked = filtered
    ? `from ${BOOKED} where id = any(array(select id ${bookedPage}))`
    : bookedPage;
  const sql = `
    select * from (
      (select ${MOVEMENT_COLUMNS}, position ${booked})
      union all
      select ${MOVEMENT_COLUMNS}, position from ${PENDING}
      where ${wanted} and (booking_date, position, id::text) < ($3, $4, $5)
    ) movements
    where exists (select from accounts where id = $2 and customer_id = $1)
    order by booking_date desc, position desc, id desc limit ${rowsToRead}`;

  const rows = await (filtered ? db.unprepared : db.all)<Row>(sql, values);
  if (rows.length === 0) await findAccount(db, customerId, accountId);

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toMovement),
    nextCursor: last && cursorOf(last),
  };
}
