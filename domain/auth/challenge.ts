import { digits, id, moment, oneOf } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { CODE_LENGTH } from './rules';

export const challengeRequestSchema = object({
  method: oneOf(['code', 'biometric']),
});
export type ChallengeMethod = InferType<
  typeof challengeRequestSchema
>['method'];

export const challengeSchema = object({
  challengeId: id(),
  expiresAt: moment(),
  /** For a code: the last four digits of the number it went to. */
  phoneEnding: string(),
  /** For biometrics: what the phone's key signs. */
  textToSign: string(),
});
export type Challenge = InferType<typeof challengeSchema>;

/** For what biometrics cannot approve. */
export const codeProofSchema = object({
  challengeId: id(),
  code: digits(CODE_LENGTH, 'codeFormat').required(),
});

export const proofSchema = object({
  challengeId: id(),
  signature: string().max(1024),
  code: digits(CODE_LENGTH, 'codeFormat').test(
    'proves',
    'required',
    (code, { parent }) => Boolean(code || parent.signature),
  ),
});
export type Proof = InferType<typeof proofSchema>;
