import { type Pool, TypeOverrides, types } from 'pg';
import { MINUTE_MS } from '../../domain/calendar/days';
import type { Log } from '../log';
import { StartupError } from '../StartupError';
import { GatheringSocket } from './GatheringSocket';
import { createPool } from './pool';
import { queriesOn, type Queries } from './queries';
import { sharedTrips } from './sharedTrips';

export type { Queries };

export interface Database extends Queries {
  /** Only for quick reads that take no lock: those of many requests go in one round trip. */
  lookUps: Queries;
  /** Inside `work` use only `tx`: waiting for a second connection can exhaust the pool. */
  transaction<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const { INT8, DATE, TIMESTAMPTZ } = types.builtins;
const parseMoment = types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
const columnTypes = new TypeOverrides();
columnTypes.setTypeParser(INT8, Number);
columnTypes.setTypeParser(DATE, text => text);
columnTypes.setTypeParser(TIMESTAMPTZ, text => parseMoment(text).toISOString());

async function inTransaction<Result>(
  pool: Pool,
  work: (tx: Queries) => Promise<Result>,
) {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query('begin');
    const result = await work(queriesOn(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

export async function openDatabase(
  url: string,
  poolSize: number,
  log: Log,
  options?: string,
): Promise<Database> {
  const pool = createPool(
    {
      connectionString: url,
      max: poolSize,
      // A new connection would have to prepare and plan every statement again.
      idleTimeoutMillis: 0,
      keepAlive: true,
      keepAliveInitialDelayMillis: MINUTE_MS,
      types: columnTypes,
      options,
      pipeline: true,
      stream: () => new GatheringSocket(),
    },
    log,
  );

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    const place = url.replace(/^.*?\/\/(.*@)?|\?.*$/g, '');
    throw new StartupError(
      `Cannot reach PostgreSQL at ${place} (${error.message || error.code}): start it, or set DATABASE_URL.`,
    );
  });

  return {
    ...queriesOn(pool),
    lookUps: queriesOn(sharedTrips(pool)),
    transaction: work => inTransaction(pool, work),
    close: () => pool.end(),
  };
}
