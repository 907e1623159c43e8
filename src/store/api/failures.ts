import type { ErrorCode } from '../../../domain/api/errorCodes';
import type { ProblemFacts } from '../../../domain/api/problem';

/** What every failed call gives. */
export type Failure = {
  code: ErrorCode | 'offline' | 'timeout';
} & ProblemFacts;

const UNCERTAIN: Failure['code'][] = [
  'timeout',
  'offline',
  'internalError',
  'serviceUnavailable',
];

/** The server may have acted on the call all the same: ask it, and never send anew. */
export const isOutcomeUnknown = ({ code }: Failure) => UNCERTAIN.includes(code);
