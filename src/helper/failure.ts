import { isErrorCode, type ErrorCode } from '../../domain/api/errorCodes';
import type { ProblemFacts } from '../../domain/api/problem';

export type FailureCode = ErrorCode | 'offline' | 'timeout';

/** What every failed call gives. */
export type Failure = { code: FailureCode } & ProblemFacts;

export const isFailureCode = (code: unknown): code is FailureCode =>
  code === 'offline' ||
  code === 'timeout' ||
  (typeof code === 'string' && isErrorCode(code));

const isFailure = (error: unknown): error is Failure =>
  typeof error === 'object' &&
  error !== null &&
  'code' in error &&
  isFailureCode(error.code);

export const toFailure = (error: unknown): Failure =>
  isFailure(error) ? error : { code: 'internalError' };
