import type { Challenge } from '../../../domain/auth/challenge';

export type AuthParams = {
  SignInCode: { challenge: Challenge };
  /** With no `lockedUntil`, the bank has blocked access until further notice. */
  Locked: { lockedUntil?: string };
};
