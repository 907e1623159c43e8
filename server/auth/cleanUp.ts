import { DAY_MS, MINUTE_MS } from '../../domain/calendar/days';
import { later } from '../clock';
import type { Sweep } from '../jobs/sweeps';

// Long enough that waiting for a challenge to vanish never wins back its tries.
const CHALLENGE_KEPT_MS = 30 * MINUTE_MS;
const UNKNOWN_CODE_KEPT_MS = 365 * DAY_MS;

export const cleanUpSignIns: Sweep = {
  name: 'cleanUpSignIns',
  everyMs: 10 * MINUTE_MS,
  async run({ db, clock }) {
    const now = clock.now();
    await db.run('delete from sessions where expires_at < $1', [now]);
    await db.run('delete from quotas where used_at[1] < $1', [
      later(now, -MINUTE_MS),
    ]);
    await db.run(
      'delete from challenges where greatest(code_expires_at, text_expires_at) < $1',
      [later(now, -CHALLENGE_KEPT_MS)],
    );
    await db.run(
      `delete from lockouts where last_failure_at < $1
       and not exists (select from customers where customer_code = lockouts.customer_code)`,
      [later(now, -UNKNOWN_CODE_KEPT_MS)],
    );
  },
};
