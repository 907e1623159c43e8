import type { Failure } from '../../helper/failure';

const UNCERTAIN: Failure['code'][] = [
  'timeout',
  'offline',
  'internalError',
  'serviceUnavailable',
];

/** The server may have acted on the call all the same: ask it, and never send anew. */
export const isOutcomeUnknown = ({ code }: Failure) => UNCERTAIN.includes(code);
