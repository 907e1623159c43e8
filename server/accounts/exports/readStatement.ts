import type { Database } from '../../database/database';
import { Problem } from '../../http/Problem';
import { pageMovements } from '../pageMovements';
import type { ExportRequest } from './exportRequest';

/** Some sixty pages, which are set well within the app's time-out. */
export const MAX_STATEMENT_MOVEMENTS = 2000;

/** Reads from one snapshot, so that the movements lead from one balance to the other. */
export const readStatement = (db: Database, { owned, filter }: ExportRequest) =>
  db.transaction(async tx => {
    await tx.unprepared('set transaction isolation level repeatable read');
    const { items, nextCursor } = await pageMovements(tx, owned, {
      ...filter,
      status: 'booked',
      limit: MAX_STATEMENT_MOVEMENTS,
    });
    if (nextCursor) {
      throw new Problem('statementTooLong', { max: MAX_STATEMENT_MOVEMENTS });
    }
    const balances = await tx.find<{
      openingCents: number;
      closingCents: number;
    }>(
      `select coalesce(sum(amount_cents) filter (where booking_date < $2), 0)::bigint as opening_cents,
         coalesce(sum(amount_cents), 0)::bigint as closing_cents
       from entries where account_id = $1 and booking_date <= $3`,
      [owned.accountId, filter.from ?? '-infinity', filter.to ?? 'infinity'],
    );
    return { ...balances, movements: items.reverse() };
  });

export type Statement = Awaited<ReturnType<typeof readStatement>>;
