import { camelCase, PACKED } from './queries';

const asMoment = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * Selects many columns as one, since pg's cost is by the column. It gives the same row, if it
 * comes first, the names of moments end in "_at", and no column is bytea or numeric.
 */
export function packed(table: string, columns: string) {
  const fields = columns.split(/,\s*/).map(name => {
    const column = `${table}.${name}`;
    return `'${camelCase(name)}', ${name.endsWith('_at') ? asMoment(column) : column}`;
  });
  return `json_build_object(${fields.join(', ')}) as "${PACKED}"`;
}
