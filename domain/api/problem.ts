import type { ErrorCode } from './errorCodes';

/** Figures that an error's sentence may quote. */
export interface ProblemFacts {
  /** The code for each refused field, by its path: `payload.iban`, `amountCents`. */
  fields?: Record<string, ErrorCode>;
  lockedUntil?: string;
  triesLeft?: number;
  retryAfterSeconds?: number;
  limitCents?: number;
  remainingCents?: number;
  dueCents?: number;
  max?: number;
}

/** An error as RFC 9457 problem JSON. */
export interface ProblemBody extends ProblemFacts {
  type: string;
  title: string;
  status: number;
  code: ErrorCode;
}
