import {
  type Pool,
  TypeOverrides,
  types,
  type PoolClient,
  type QueryArrayResult,
} from 'pg';
import { Problem } from '../http/Problem';
import type { Log } from '../log';
import { StartupError } from '../StartupError';
import { GatheringSocket } from './GatheringSocket';
import { createPool } from './pool';

/** Plain SQL, prepared on first use. Columns come back in camelCase. */
export interface Queries {
  all<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  first<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** The first row; with none, the call answers 404. */
  find<Row>(sql: string, values?: unknown[]): Promise<Row>;
  /** Gives the number of rows touched. */
  run(sql: string, values?: unknown[]): Promise<number>;
  /** For SQL that is put together per call, or whose best plan depends on its values. */
  unprepared<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Queries {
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

function remembered(compute: (text: string, index: number) => string) {
  const known = new Map<string, string>();
  return (text: string) => {
    const value = known.get(text) ?? compute(text, known.size);
    known.set(text, value);
    return value;
  };
}

const statementName = remembered((_sql, index) => `s${index}`);
const camelCase = remembered(column =>
  column.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
);

function toRows<Row>({ fields, rows }: QueryArrayResult) {
  const names = fields.map(field => camelCase(field.name));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row as Row;
  });
}

function queriesOn(client: Pool | PoolClient): Queries {
  const prepared = (text: string, values?: unknown[]) =>
    client.query({ name: statementName(text), text, values, rowMode: 'array' });
  const first = async <Row>(sql: string, values?: unknown[]) =>
    toRows<Row>(await prepared(sql, values))[0];

  return {
    first,
    all: async (sql, values) => toRows(await prepared(sql, values)),
    run: async (sql, values) => (await prepared(sql, values)).rowCount ?? 0,
    unprepared: async (text, values) =>
      toRows(await client.query({ text, values, rowMode: 'array' })),
    async find<Row>(sql: string, values?: unknown[]) {
      const row = await first<Row>(sql, values);
      if (!row) throw new Problem('notFound');
      return row;
    },
  };
}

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
    transaction: work => inTransaction(pool, work),
    close: () => pool.end(),
  };
}
