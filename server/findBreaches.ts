import { areas } from './areas';
import type { Database } from './database/database';

export const INVARIANTS = areas.flatMap(area =>
  Object.entries(area.invariants ?? {}),
);

/** Checks every invariant against one snapshot, so it can run while the bank is open. */
export const findBreaches = (db: Database, now: Date) =>
  db.transaction(async tx => {
    await tx.unprepared(
      'set transaction isolation level repeatable read, read only',
    );
    const breaches = [];
    for (const [invariant, sql] of INVARIANTS) {
      const rows = await tx.unprepared<{ id: string }>(
        `with clock as (select $1::timestamptz as now) select id from (${sql}) broken`,
        [now],
      );
      if (rows.length)
        breaches.push({ invariant, ids: rows.map(row => row.id) });
    }
    return breaches;
  });
