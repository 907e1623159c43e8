import type { Challenge } from '../../../../domain/auth/challenge';
import { CODE_LIFETIME_MS } from '../../../../domain/auth/rules';
import type { Failure } from '../../../helper/failure';

export interface SentCode extends Challenge {
  /** By the phone's own clock, which may be minutes away from the server's. */
  sentAt: number;
  validUntil: number;
}

/** Where one authorisation stands. */
export interface Progress {
  sent?: SentCode;
  code: string;
  /** A long summary has pushed the code's cells below the screen. */
  cellsOutOfSight?: boolean;
  running?: 'sending' | 'checkingCode' | 'signing';
  failure?: Failure;
  /** The proof went out and no answer came back. */
  unanswered?: boolean;
  biometricsFailed?: boolean;
  authorised?: boolean;
}

export const justSent = (challenge: Challenge): SentCode => ({
  ...challenge,
  sentAt: Date.now(),
  validUntil: Date.now() + CODE_LIFETIME_MS,
});

export const isLockOut = ({ code }: Failure) =>
  code === 'locked' || code === 'accessBlocked';

/** No further try can succeed. */
export const isFinal = (failure: Failure) =>
  failure.code === 'tooManyWrongCodes' || isLockOut(failure);

/** The customer can put it right on the spot, so the caller need not hear of it. */
export const isSlip = ({ code }: Failure) =>
  code === 'wrongCode' ||
  code === 'wrongSignature' ||
  code === 'biometricsNotEnrolled' ||
  code === 'challengeExpired' ||
  code === 'tooManyCodes' ||
  code === 'tooManyRequests';

export function afterFailure(progress: Progress, failure: Failure): Progress {
  switch (failure.code) {
    case 'wrongCode':
      return { ...progress, failure, code: '' };
    case 'wrongSignature':
    case 'biometricsNotEnrolled':
      return { ...progress, biometricsFailed: true };
    case 'challengeExpired':
    case 'challengeInvalid': {
      const sent = progress.sent && { ...progress.sent, validUntil: 0 };
      return { ...progress, failure, code: '', sent };
    }
    default:
      return { ...progress, failure };
  }
}
