import { ERROR_STATUS, type ErrorCode } from './errorCodes';
import { cents, moment, oneOf } from './schemas';
import { mixed, number, object, string, type InferType } from './yup';

const factsSchema = object({
  /** The code for each refused field, by its path: `payload.iban`, `amountCents`. */
  fields: mixed<Record<string, ErrorCode>>(),
  lockedUntil: moment().optional(),
  triesLeft: number(),
  retryAfterSeconds: number(),
  limitCents: cents().optional(),
  remainingCents: cents().optional(),
  dueCents: cents().optional(),
  max: number(),
});

/** Figures that an error's sentence may quote. */
export type ProblemFacts = InferType<typeof factsSchema>;

/** An error as RFC 9457 problem JSON. */
export const problemSchema = object({
  type: string().required(),
  title: string().required(),
  status: number().required(),
  code: oneOf(Object.keys(ERROR_STATUS) as ErrorCode[]),
}).concat(factsSchema);

export type ProblemBody = InferType<typeof problemSchema>;
