import { runner } from 'node-pg-migrate';
import { readdirSync } from 'node:fs';
import { MIGRATIONS_FOLDER } from '../folders';
import { StartupError } from '../StartupError';
import type { Queries } from './database';

/** Applies what is missing. A second process waits on the lock, then finds nothing to do. */
export async function migrate(databaseUrl: string) {
  const applied = await runner({
    databaseUrl,
    dir: MIGRATIONS_FOLDER,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => undefined,
  });
  return applied.map(migration => migration.name);
}

export async function requireMigrations(db: Queries) {
  const begun = await db.run(
    "select where to_regclass('migrations') is not null",
  );
  const applied = begun
    ? await db.all<{ name: string }>('select name from migrations')
    : [];
  const missing = readdirSync(MIGRATIONS_FOLDER).find(
    file => !applied.some(({ name }) => file === `${name}.sql`),
  );
  if (missing)
    throw new StartupError(
      `The database lacks ${missing}: run server:migrate first.`,
    );
}
