import { romeDay } from '../../domain/calendar/days';
import { getLoanBook } from '../../domain/content/api';
import { publishLoanBook } from '../../domain/content/backoffice';
import { isComplete, type LoanBook } from '../../domain/content/loanBook';
import { Problem } from '../http/Problem';
import { route } from '../http/route';

export const loanBookRoutes = [
  route(getLoanBook, async (_call, { db }) => ({
    loanBook:
      (await db.first<LoanBook>(
        'select as_of, sectors from loan_books order by as_of desc limit 1',
      )) ?? null,
  })),

  route(publishLoanBook, async ({ body }, { db, clock }) => {
    if (body.asOf > romeDay(clock.now()))
      throw Problem.at('asOf', 'dateInFuture');
    if (!isComplete(body)) throw Problem.at('sectors', 'invalid');
    await db.run(
      `insert into loan_books (as_of, sectors) values ($1, $2)
       on conflict (as_of) do update set sectors = $2`,
      [body.asOf, JSON.stringify(body.sectors)],
    );
  }),
];
