import { romeDay } from '../../domain/calendar/days';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { searchTextOf, type MovementWords } from './post';

export interface Hold extends MovementWords {
  /** The id of the payment, order or application that the money is held for. */
  id: string;
  accountId: string;
  amountCents: number;
  at: Date;
}

/** Sets money aside. Gives false if the available balance and the overdraft do not cover it. */
export async function tryHold(db: Queries, hold: Hold) {
  const placed = await db.run(
    `with covered as (
       update accounts set held_cents = held_cents + $3
       where id = $2 and balance_cents - held_cents + overdraft_cents >= $3
       returning id
     )
     insert into holds (id, account_id, amount_cents, description, counterparty, category,
       operation_id, placed_on, placed_at, search)
     select $1, id, $3, $4, $5, $6, $7, $8, $9, $10 from covered`,
    [
      hold.id,
      hold.accountId,
      hold.amountCents,
      hold.description,
      hold.counterparty,
      hold.category,
      hold.operationId,
      romeDay(hold.at),
      hold.at,
      searchTextOf(hold),
    ],
  );
  return placed > 0;
}

/** Sets money aside, or refuses the call, saying how much there is. */
export async function placeHold(db: Queries, hold: Hold) {
  if (await tryHold(db, hold)) return;
  const facts = await db.find<{ remainingCents: number }>(
    `select greatest(0, balance_cents - held_cents + overdraft_cents) as remaining_cents
     from accounts where id = $1`,
    [hold.accountId],
  );
  throw Problem.at('amountCents', 'insufficientFunds', facts);
}

/** Gives the money back. A hold that is already gone changes nothing. */
export async function releaseHold(db: Queries, holdId: string) {
  await db.run(
    `with freed as (delete from holds where id = $1 returning account_id, amount_cents)
     update accounts set held_cents = held_cents - freed.amount_cents
     from freed where accounts.id = freed.account_id`,
    [holdId],
  );
}
