import type * as backoffice from '../../domain/accounts/backoffice';
import type { Movement } from '../../domain/accounts/movement';
import type { InputOf } from '../../domain/api/endpoint';
import { romeDay } from '../../domain/calendar/days';
import { Problem } from '../http/Problem';
import { post } from '../ledger/post';
import type { Services } from '../services';
import { BOOKED, MOVEMENT_COLUMNS } from './movementSql';

/** Books what has already happened on another channel, so funds are not checked. */
export async function bookMovement(
  { db, clock }: Services,
  { params, body, idempotencyKey }: InputOf<typeof backoffice.bookMovement>,
) {
  const at = clock.now();
  const { bookingDate, valueDate, amountCents, description, counterparty } =
    body;
  if (bookingDate && bookingDate > romeDay(at))
    throw Problem.at('bookingDate', 'dateInFuture');
  await db.find('select id from accounts where id = $1', [params.id]);

  const key = `backoffice:${params.id}:${idempotencyKey}`;
  const category = body.category ?? (amountCents > 0 ? 'income' : 'other');
  await post(db, {
    key,
    at,
    bookingDate,
    valueDate,
    legs: [
      {
        accountId: params.id,
        amountCents,
        description,
        counterparty,
        category,
      },
      { bankAccount: 'otherChannels', amountCents: -amountCents },
    ],
  });

  const movement = await db.find<Movement>(
    `select ${MOVEMENT_COLUMNS} from ${BOOKED} where posting_key = $1 and leg = 0`,
    [key],
  );
  const asRequested = Object.entries(body).every(
    ([field, value]) => movement[field as keyof typeof body] === value,
  );
  if (!asRequested) throw new Problem('idempotencyConflict');
  return movement;
}
