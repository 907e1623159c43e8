import { logFailure } from '../failures';
import type { Services } from '../services';
import { repeat } from './repeat';

/**
 * Work that falls due with time. What is due is read from the database and the clock,
 * so a sweep catches up after downtime. Every process runs every sweep.
 */
export interface Sweep {
  name: string;
  everyMs: number;
  run(services: Services): Promise<unknown>;
}

export function startSweeps(sweeps: Sweep[], services: Services) {
  const running = sweeps.map(sweep =>
    repeat(sweep.everyMs, () =>
      sweep.run(services).catch((error: Error) =>
        logFailure(services.log, 'sweep failed', {
          sweep: sweep.name,
          error,
        }),
      ),
    ),
  );
  return { stop: () => Promise.all(running.map(sweep => sweep.stop())) };
}
