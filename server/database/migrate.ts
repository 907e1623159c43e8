import { runner } from 'node-pg-migrate';

/** Applies what is missing. A second process waits on the lock, then finds nothing to do. */
export async function migrate(databaseUrl: string, directory: string) {
  const applied = await runner({
    databaseUrl,
    dir: directory,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => undefined,
  });
  return applied.map(migration => migration.name);
}
