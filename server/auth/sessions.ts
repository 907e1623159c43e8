import { randomBytes } from 'node:crypto';
import { IDLE_LIMIT_MS, SESSION_LIMIT_MS } from '../../domain/auth/rules';
import { later } from '../clock';
import { batched } from '../database/batched';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import type { Services } from '../services';
import { sha256 } from '../sha256';

export async function startSession(tx: Queries, customerId: string, now: Date) {
  const accessToken = randomBytes(32).toString('base64url');
  const expiresAt = later(now, IDLE_LIMIT_MS).toISOString();
  await tx.run(
    'insert into sessions (token_hash, customer_id, expires_at, ends_at) values ($1, $2, $3, $4)',
    [sha256(accessToken), customerId, expiresAt, later(now, SESSION_LIMIT_MS)],
  );
  return { accessToken, expiresAt };
}

// The inner select hides the array's length, for which PostgreSQL would plan anew each time.
const FIND_SESSIONS = `
  select (select customer_id from sessions where token_hash = asked.hash and expires_at > $2)
  from unnest((select $1::bytea[])) with ordinality asked (hash, place) order by place`;

/** Only reads, so polling never keeps a sign-in alive. Requests that arrive together share a query. */
export function sessionFinder({ db, clock }: Services) {
  const lookUp = batched((tokenHashes: Buffer[]) =>
    db.lookUps.all<{ customerId: string | null }>(FIND_SESSIONS, [
      tokenHashes,
      clock.now(),
    ]),
  );

  return async (accessToken: string) => {
    const tokenHash = sha256(accessToken);
    const { customerId } = await lookUp(tokenHash);
    return customerId ? { customerId, tokenHash } : undefined;
  };
}

export async function extendSession(
  { db, clock }: Services,
  tokenHash: Buffer,
) {
  const session = await db.first<{ expiresAt: string }>(
    'update sessions set expires_at = least($2, ends_at) where token_hash = $1 returning expires_at',
    [tokenHash, later(clock.now(), IDLE_LIMIT_MS)],
  );
  if (!session) throw new Problem('unauthenticated');
  return session;
}

export async function endSession(db: Queries, tokenHash: Buffer) {
  await db.run('delete from sessions where token_hash = $1', [tokenHash]);
}

/** Ends a customer's sign-ins, and those half done, except the one to keep. */
export async function endSessions(
  tx: Queries,
  customerId: string,
  keptTokenHash?: Buffer,
) {
  await tx.run('delete from challenges where customer_id = $1', [customerId]);
  await tx.run(
    'delete from sessions where customer_id = $1 and token_hash is distinct from $2',
    [customerId, keptTokenHash],
  );
}
