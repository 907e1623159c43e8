export const transfersErrors = {
  nameNotLatin: 422,
  payeeNameTooLong: 422,
  purposeTooLong: 422,
  bankUnknown: 422,
  sameAccount: 422,
  payeeCheckRequired: 422,
  warningNotAcknowledged: 422,
  instantUnreachable: 422,
  instantUnanswered: 409,
  /** With `limitCents`. */
  instantLimitExceeded: 422,
  /** With `limitCents` and `remainingCents`. */
  instantDailyLimitExceeded: 422,
  limitAboveCap: 422,
  limitRaiseNotAuthorised: 403,
  transferNotReturnable: 409,
};
