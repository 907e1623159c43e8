import { runner } from 'node-pg-migrate';
import { MIGRATIONS_FOLDER } from '../folders';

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
