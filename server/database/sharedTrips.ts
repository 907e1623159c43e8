import type { Pool } from 'pg';
import { batched } from './batched';
import type { Connection } from './queries';

/** Sends all that is asked in one turn of the event loop down one connection, in one round trip. */
export function sharedTrips(pool: Pool): Connection {
  const send = batched(async (calls: Parameters<Connection['query']>[]) => {
    const client = await pool.connect();
    const results = calls.map(call => client.query(...call));
    void Promise.allSettled(results).then(ended =>
      client.release(ended.some(({ status }) => status === 'rejected')),
    );
    return results;
  });
  return { query: (...call) => send(call) };
}
