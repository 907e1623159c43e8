import type { Category } from '../../domain/accounts/categories';
import { romeDay, type Day } from '../../domain/calendar/days';
import { foldText } from '../../domain/text';
import { bindingTo, type Bind } from '../database/bind';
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

function columnsOf(leg: Leg, bind: Bind) {
  if ('bankAccount' in leg)
    return `${bind(leg.bankAccount)}, null, null, null, null, null, null`;
  const { accountId, description, counterparty, category, operationId } = leg;
  const movement = [
    accountId,
    description,
    counterparty,
    category,
    operationId,
    searchTextOf(leg),
  ];
  return `null, ${movement.map(bind).join()}`;
}

const totalIn = (rows: string) =>
  `(select coalesce(sum(amount_cents), 0) from ${rows} where account_id = accounts.id)`;

/** Postings come in few shapes. A statement for each runs faster than one that unpacks a list. */
function statementFor(posting: Posting, legs: Leg[], accountIds: string[]) {
  const { key, at, holdId } = posting;
  const bookingDate = posting.bookingDate ?? romeDay(at);
  const values = [key, at, bookingDate, posting.valueDate ?? bookingDate];
  const bind = bindingTo(values);
  const rows = legs.map(
    (leg, index) =>
      `($1, $2, $3, $4, ${index}, ${bind(leg.amountCents)}, ${columnsOf(leg, bind)})`,
  );
  const accounts = accountIds.map(bind).join() || 'null';
  const freed =
    holdId &&
    `freed as (
      delete from holds where id = ${bind(holdId)} and account_id in (${accounts})
      returning account_id, amount_cents
    ),`;

  const sql = `
    with written as (
      insert into entries (posting_key, recorded_at, booking_date, value_date, leg, amount_cents,
        bank_account, account_id, description, counterparty, category, operation_id, search)
      values ${rows.join()}
      on conflict (posting_key, leg) do nothing
      returning account_id, amount_cents
    ), ${freed ?? ''} moved as (
      update accounts set balance_cents = balance_cents + ${totalIn('written')}
        ${freed ? `, held_cents = held_cents - ${totalIn('freed')}` : ''}
      where id in (${accounts})
    )
    select from written limit 1`;
  return { sql, values };
}

/**
 * Books a posting and moves the balances, with no check on funds: a hold does that.
 * Gives false if its key was booked before. With two customer accounts it needs a transaction.
 */
export async function post(db: Queries, posting: Posting) {
  const legs = posting.legs.filter(leg => leg.amountCents !== 0);
  if (legs.length === 0) return false;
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

  const { sql, values } = statementFor(posting, legs, accountIds);
  return (await db.run(sql, values)) > 0;
}
