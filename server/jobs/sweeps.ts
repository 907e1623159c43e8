import { setTimeout as sleep } from 'node:timers/promises';
import { isOutage } from '../database/outage';
import type { Services } from '../services';

/**
 * Work that falls due with time. What is due is read from the database and the clock,
 * so a sweep catches up after downtime. Every process runs every sweep.
 */
export interface Sweep {
  name: string;
  everyMs: number;
  run(services: Services): Promise<unknown>;
}

function repeat(sweep: Sweep, services: Services) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function loop() {
    while (!signal.aborted) {
      await sweep.run(services).catch((error: Error) => {
        services.log[isOutage(error) ? 'warn' : 'error'](
          { sweep: sweep.name, error },
          'sweep failed',
        );
      });
      await sleep(sweep.everyMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const finished = loop();
  return () => {
    stopping.abort();
    return finished;
  };
}

export function startSweeps(sweeps: Sweep[], services: Services) {
  const stops = sweeps.map(sweep => repeat(sweep, services));
  return { stop: () => Promise.all(stops.map(stop => stop())) };
}
