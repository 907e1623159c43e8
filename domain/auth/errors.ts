export const authErrors = {
  /** With `triesLeft`. */
  wrongCredentials: 401,
  accessBlocked: 403,
  /** With `lockedUntil`. */
  locked: 423,
  /** With `triesLeft`. */
  wrongCode: 422,
  /** With `triesLeft`. */
  wrongSignature: 422,
  tooManyWrongCodes: 422,
  challengeExpired: 410,
  /** Used already, or issued for something else. */
  challengeInvalid: 409,
  tooManyCodes: 429,
  biometricsNotEnrolled: 409,
  codeFormat: 422,
  customerCodeFormat: 422,
  passwordTooShort: 422,
};
