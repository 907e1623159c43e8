import type { Category } from '../../domain/accounts/categories';
import { romeDay, type Day } from '../../domain/calendar/days';
import { foldText } from '../../domain/text';
import type { Queries } from '../database/database';

/** The bank's side of a posting. */
export type BankAccount =
  | 'clearing'
  | 'topup'
  | 'billers'
  | 'tax'
  | 'market'
  | 'directDebits'
  | 'fees'
  | 'loans'
  | 'interest'
  | 'withheldTax'
  | 'otherChannels';

export interface MovementWords {
  description: string;
  counterparty?: string | null;
  category: Category;
  /** The customer's own payment that this is part of. */
  operationId?: string;
}

export type CustomerLeg = MovementWords & {
  accountId: string;
  amountCents: number;
};
export type Leg =
  CustomerLeg | { bankAccount: BankAccount; amountCents: number };

export interface Posting {
  /** Names the event, such as "operation:<id>". A key is booked once, however often it is posted. */
  key: string;
  at: Date;
  /** Credits are positive, and all must sum to zero. Legs of zero are left out. */
  legs: Leg[];
  bookingDate?: Day;
  valueDate?: Day;
  /** A hold, on one of the legs' accounts, that this posting replaces. */
  holdId?: string;
}

// Folding can lengthen a text, and an index row has a size limit.
const MAX_SEARCH_CHARACTERS = 500;

export const searchTextOf = (
  words: Pick<MovementWords, 'description' | 'counterparty'>,
) =>
  foldText(`${words.counterparty ?? ''} ${words.description}`)
    .slice(0, MAX_SEARCH_CHARACTERS)
    .toWellFormed();

// The accounts are read from the legs: given as an array, they make PostgreSQL plan anew each time.
const POST = `
  with legs as (
    select * from json_to_recordset($2) as legs (leg smallint, "accountId" uuid,
      "bankAccount" text, "amountCents" bigint, description text, counterparty text,
      category text, "operationId" uuid, search text)
  ), written as (
    insert into entries (posting_key, leg, account_id, bank_account, amount_cents, booking_date,
      value_date, description, counterparty, category, operation_id, search, recorded_at)
    select $1, leg, "accountId", "bankAccount", "amountCents", $3,
      $4, description, counterparty, category, "operationId", search, $5
    from legs
    on conflict (posting_key, leg) do nothing
    returning account_id, amount_cents
  ), freed as (
    delete from holds where id = $6 and account_id = any(array(select "accountId" from legs))
    returning account_id, amount_cents
  ), moved as (
    update accounts set
      balance_cents = balance_cents
        + (select coalesce(sum(amount_cents), 0) from written where account_id = accounts.id),
      held_cents = held_cents
        - (select coalesce(sum(amount_cents), 0) from freed where account_id = accounts.id)
    where id = any(array(select "accountId" from legs))
  )
  select from written limit 1`;

/**
 * Books a posting and moves the balances, with no check on funds: a hold does that.
 * Gives false if its key was booked before. With two customer accounts it needs a transaction.
 */
export async function post(db: Queries, posting: Posting) {
  const legs = posting.legs
    .filter(leg => leg.amountCents !== 0)
    .map((leg, index) => ({
      ...leg,
      leg: index,
      search: 'accountId' in leg ? searchTextOf(leg) : null,
    }));
  const accountIds = [
    ...new Set(legs.flatMap(leg => ('accountId' in leg ? leg.accountId : []))),
  ];
  if (accountIds.length > 1) {
    // Always in the same order, or two customers paying each other would deadlock.
    await db.run(
      'select from accounts where id = any($1) order by id for no key update',
      [accountIds],
    );
  }

  const bookingDate = posting.bookingDate ?? romeDay(posting.at);
  const written = await db.run(POST, [
    posting.key,
    JSON.stringify(legs),
    bookingDate,
    posting.valueDate ?? bookingDate,
    posting.at,
    posting.holdId,
  ]);
  return written > 0;
}
