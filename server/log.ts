import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

const GATHERED_BYTES = 4096;
const GATHERED_MS = 20;

/** An error's message can quote a customer's data, so only its kind and place are kept. */
function describeError(
  error: Error & { code?: string; constraint?: string; gateway?: string },
) {
  const { name, code, constraint, gateway, stack = '' } = error;
  const frames = stack.replace(error.message, '').match(/(?<=^ +at ).*/gm);
  return { name, code, constraint, gateway, frames };
}

export const createLog = (
  level: string,
  destination?: DestinationStream,
): Log => pino({ level, serializers: { error: describeError } }, destination);

/** Standard output, written a few lines at a time, since a system call for each is dear. */
export function gatheredOutput() {
  const output = pino.destination({
    sync: true,
    minLength: GATHERED_BYTES,
    periodicFlush: GATHERED_MS,
  });
  process.once('exit', () => output.flushSync());
  return output;
}
