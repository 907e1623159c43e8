import type { Credentials } from '../../domain/auth/api';
import { audit } from '../audit';
import { Problem } from '../http/Problem';
import type { Services } from '../services';
import { countFailure, lockProblem, type Lockout } from './lockout';
import { passwordMatches } from './passwords';

/** Gives the customer's id. An unknown code gets the answers and the lock of a wrong password. */
export async function checkPassword(
  { db, clock }: Services,
  { customerCode, password }: Credentials,
) {
  const customer = await db.first<{ id: string; passwordHash: string }>(
    'select id, password_hash from customers where customer_code = $1',
    [customerCode],
  );
  const matches = await passwordMatches(password, customer?.passwordHash);

  // The refusal is returned and not thrown, so that the count of failures commits.
  const verdict = await db.transaction(async tx => {
    const now = clock.now();
    const lockout = await tx.find<Lockout>(
      `insert into lockouts (customer_code) values ($1)
       on conflict (customer_code) do update set failures = lockouts.failures
       returning customer_code, failures, locked_until`,
      [customerCode],
    );
    const standingLock = lockProblem(lockout, now);
    if (standingLock) return standingLock;
    if (customer && matches) return customer.id;

    const { lock, triesLeft } = await countFailure(tx, lockout, now);
    await audit(tx, {
      at: now,
      action: 'password refused',
      customerId: customer?.id,
    });
    return lock ?? new Problem('wrongCredentials', { triesLeft });
  });
  if (verdict instanceof Problem) throw verdict;
  return verdict;
}
