import { DAY_MS, HOUR_MS } from '../../domain/calendar/days';
import { later } from '../clock';
import type { Sweep } from '../jobs/sweeps';

/** An order that was never authorised is only an estimate, and is listed nowhere. */
export const forgetEstimates: Sweep = {
  name: 'forgetEstimates',
  everyMs: HOUR_MS,
  run: ({ db, clock }) =>
    db.run(
      "delete from orders where status = 'awaitingAuth' and created_at < $1",
      [later(clock.now(), -DAY_MS)],
    ),
};
