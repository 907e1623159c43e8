import { useEffect, useReducer } from 'react';

/** Counts down to 0. It reads the clock each time, so a spell in the background loses nothing. */
export function useSecondsUntil(deadline: number) {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  const running = seconds > 0;

  useEffect(() => {
    if (!running) return undefined;
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [running]);

  return seconds;
}
