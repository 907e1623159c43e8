import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../httpClient';

const MAX_TRIES = 200;
const PAUSE_MS = 100;

const outcomeUnknown = (error: unknown) =>
  !(error instanceof Refusal) || error.status >= 500;

/** Tries again after a lost line or a server error, as a customer would. */
export async function insist<Result>(
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (error) {
      if (tries === MAX_TRIES || !outcomeUnknown(error)) throw error;
      await sleep(PAUSE_MS);
    }
  }
}

/** For `.catch`: lets one refusal pass, and no other error. */
export const tolerate = (code: Refusal['code']) => (error: unknown) => {
  if (!(error instanceof Refusal) || error.code !== code) throw error;
};
