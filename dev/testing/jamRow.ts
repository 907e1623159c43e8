import type { TestBank } from './testBank';

/** Makes every update of the rows with this id fail, as a bug would. Gives the way to end that. */
export async function jamRow(
  { db, services: { log } }: TestBank,
  table: string,
  column: string,
  id: string,
) {
  const { level } = log;
  log.level = 'silent';
  await db.unprepared(
    `create trigger jammed before update on ${table} for each row
     when (old.${column} = '${id}') execute function refuse_change()`,
  );
  return async () => {
    await db.unprepared(`drop trigger jammed on ${table}`);
    log.level = level;
  };
}
