/** Turns rows, read one past the limit, into a page whose cursor is its last id. */
export function pageById<Row extends { id: string }>(
  rows: Row[],
  limit: number,
) {
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: rows.length > limit ? items.at(-1)?.id : undefined,
  };
}
