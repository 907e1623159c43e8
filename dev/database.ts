import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { escapeIdentifier } from 'pg';
import { openDatabase, type Queries } from '../server/database/database';
import { migrate } from '../server/database/migrate';
import { createLog } from '../server/log';

// Debian's and Fedora's servers trust the local user on their socket, but not over TCP.
const LINUX_SOCKETS = '/var/run/postgresql';

export const devDatabaseUrl = () =>
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/limpida_dev` +
    (existsSync(`${LINUX_SOCKETS}/.s.PGSQL.5432`)
      ? `?host=${LINUX_SOCKETS}`
      : '');

const nameIn = (url: string) =>
  decodeURIComponent(new URL(url).pathname.slice(1));

function onSameServer(url: string, name: string) {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

async function administer(
  url: string,
  work: (server: Queries) => Promise<unknown>,
) {
  const server = await openDatabase(
    onSameServer(url, 'postgres'),
    1,
    createLog('silent'),
  );
  await work(server).finally(server.close);
}

export const createDatabaseIfMissing = (url: string) =>
  administer(url, async server => {
    if (
      await server.run('select from pg_database where datname = $1', [
        nameIn(url),
      ])
    )
      return;
    await server.unprepared(
      `create database ${escapeIdentifier(nameIn(url))} template template0 encoding 'UTF8'`,
    );
  });

export async function prepareDatabase(url: string) {
  await createDatabaseIfMissing(url);
  await migrate(url);
}

/** The address of a database that does not exist yet, on the development server. */
export const throwawayDatabaseUrl = () =>
  onSameServer(
    devDatabaseUrl(),
    `limpida_test_${randomBytes(6).toString('hex')}`,
  );

export const dropDatabase = (url: string) =>
  administer(url, server =>
    server.unprepared(
      `drop database if exists ${escapeIdentifier(nameIn(url))} with (force)`,
    ),
  );
