import type { Queries } from '../database/database';
import { isOutage } from '../database/outage';
import type { Services } from '../services';

/** Gives each row a transaction of its own, so that one which keeps failing holds up no other. */
export async function eachApart<Row extends { id: string }>(
  { db, clock, log }: Services,
  rows: Row[],
  act: (tx: Queries, row: Row, now: Date) => Promise<unknown>,
) {
  for (const row of rows) {
    await db
      .transaction(tx => act(tx, row, clock.now()))
      .catch((error: Error) => {
        if (isOutage(error)) throw error;
        log.error({ id: row.id, error }, 'left for the next sweep');
      });
  }
}
