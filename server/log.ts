import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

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
