import type { QueryArrayConfig, QueryArrayResult } from 'pg';
import { Problem } from '../http/Problem';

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

export interface Connection {
  query(
    statement: QueryArrayConfig,
    values?: unknown[],
  ): Promise<QueryArrayResult>;
}

function remembered<Value>(compute: (text: string, index: number) => Value) {
  const known = new Map<string, Value>();
  return (text: string) => {
    if (!known.has(text)) known.set(text, compute(text, known.size));
    return known.get(text) as Value;
  };
}

// pg copies a statement's own properties at each call, which is slow, and leaves inherited ones.
const preparedStatement = remembered(
  (text, index) =>
    Object.create({
      name: `s${index}`,
      text,
      rowMode: 'array',
    }) as QueryArrayConfig,
);

export const camelCase = remembered(column =>
  column.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
);

/** The name of a first column whose JSON fields are the row's own. */
export const PACKED = '*';

function toRows<Row>({ fields, rows }: QueryArrayResult) {
  const names = fields.map(field => camelCase(field.name));
  return rows.map(values => {
    let row: Record<string, unknown> = {};
    names.forEach((name, index) => {
      if (name === PACKED) row = values[index];
      else row[name] = values[index];
    });
    return row as Row;
  });
}

export function queriesOn(connection: Connection): Queries {
  const prepared = (sql: string, values?: unknown[]) =>
    connection.query(preparedStatement(sql), values);
  const first = async <Row>(sql: string, values?: unknown[]) =>
    toRows<Row>(await prepared(sql, values))[0];

  return {
    first,
    all: async (sql, values) => toRows(await prepared(sql, values)),
    run: async (sql, values) => (await prepared(sql, values)).rowCount ?? 0,
    unprepared: async (text, values) =>
      toRows(await connection.query({ text, rowMode: 'array' }, values)),
    async find<Row>(sql: string, values?: unknown[]) {
      const row = await first<Row>(sql, values);
      if (!row) throw new Problem('notFound');
      return row;
    },
  };
}
