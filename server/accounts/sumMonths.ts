import type { Category } from '../../domain/accounts/categories';
import {
  MONTHS_PER_PAGE,
  wholeMonth,
  type MonthSummary,
} from '../../domain/accounts/months';
import { addMonths, type Day } from '../../domain/calendar/days';
import type { Queries } from '../database/database';
import { PENDING } from './movementSql';

type Sum = Omit<MonthSummary, 'spending'> & { category: Category };

/** Pending payments count, so that each figure equals the list that it opens. */
export async function sumMonths(db: Queries, accountId: string, until: Day) {
  const last = wholeMonth(until);
  const months = Array.from({ length: MONTHS_PER_PAGE }, (_, index) =>
    addMonths(last.from, index + 1 - MONTHS_PER_PAGE),
  );
  const sums = await db.all<Sum>(
    `select date_trunc('month', booking_date::timestamp)::date as month, category,
       sum(greatest(amount_cents, 0))::bigint as in_cents,
       sum(greatest(-amount_cents, 0))::bigint as out_cents
     from (
       select account_id, booking_date, category, amount_cents from entries
       union all
       select account_id, booking_date, category, amount_cents from ${PENDING}
     ) movements
     where account_id = $1 and booking_date between $2 and $3
     group by 1, 2 order by out_cents desc, category`,
    [accountId, months[0], last.to],
  );

  return months.map((month): MonthSummary => {
    const own = sums.filter(sum => sum.month === month);
    return {
      month,
      inCents: own.reduce((total, sum) => total + sum.inCents, 0),
      outCents: own.reduce((total, sum) => total + sum.outCents, 0),
      spending: own
        .filter(sum => sum.outCents > 0)
        .map(({ category, outCents }) => ({ category, amountCents: outCents })),
    };
  });
}
