import { isOutage } from './database/outage';
import { GatewayError } from './gateways/gateway';
import type { Log } from './log';

/** Something we depend on is away, and trying later may work. Anything else is our bug. */
export const isPassing = (error: Error) =>
  error instanceof GatewayError || isOutage(error);

export const logFailure = (
  log: Log,
  message: string,
  context: { error: Error; [detail: string]: unknown },
) => log[isPassing(context.error) ? 'warn' : 'error'](context, message);
