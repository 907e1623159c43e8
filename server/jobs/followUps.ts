import { logFailure } from '../failures';
import type { Log } from '../log';

/** Work that goes on in this process after a request's answer. If it dies, a sweep must redo it. */
export function trackFollowUps(log: Log) {
  const underWay = new Set<Promise<unknown>>();
  return {
    add(work: Promise<void>) {
      const ended = work
        .catch((error: Error) => logFailure(log, 'follow-up failed', { error }))
        .finally(() => underWay.delete(ended));
      underWay.add(ended);
    },
    finished: () => Promise.all(underWay),
  };
}

export type FollowUps = ReturnType<typeof trackFollowUps>;
