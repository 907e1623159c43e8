import { FAILURES_BEFORE_LOCK, LOCK_MS } from '../../domain/auth/rules';
import { later } from '../clock';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';

export interface Lockout {
  customerCode: string;
  failures: number;
  lockedUntil: string | null;
}

export const lockProblem = (
  { lockedUntil }: Pick<Lockout, 'lockedUntil'>,
  now: Date,
) =>
  lockedUntil && new Date(lockedUntil) > now
    ? new Problem('locked', { lockedUntil })
    : undefined;

/** Counts one more failure. The caller holds the row's lock, so parallel guesses all count. */
export async function countFailure(tx: Queries, lockout: Lockout, now: Date) {
  const failures = lockout.failures + 1;
  const triesLeft = FAILURES_BEFORE_LOCK - failures;
  const lockedUntil =
    triesLeft === 0 ? later(now, LOCK_MS).toISOString() : null;
  await tx.run(
    `update lockouts set failures = $2, locked_until = $3, last_failure_at = $4
     where customer_code = $1`,
    [lockout.customerCode, lockedUntil ? 0 : failures, lockedUntil, now],
  );
  return { triesLeft, lock: lockProblem({ lockedUntil }, now) };
}
