import { useRef, useState } from 'react';

/** Runs one task at a time, and drops any that is asked for meanwhile. */
export function useSingleFlight() {
  const [busy, setBusy] = useState(false);
  // State alone would let through a second tap that lands before the next render.
  const running = useRef(false);

  async function run(task: () => Promise<void>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await task();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { busy, run };
}
