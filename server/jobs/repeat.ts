import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `work` again and again with a pause between. Stopping waits for the run under way. */
export function repeat(
  pauseMs: number,
  work: (stopping: AbortSignal) => Promise<unknown>,
) {
  const controller = new AbortController();
  const { signal } = controller;

  async function loop() {
    while (!signal.aborted) {
      await work(signal);
      await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const finished = loop();
  return {
    stop() {
      controller.abort();
      return finished;
    },
  };
}
