export const paymentsErrors = {
  /** With `remainingCents`. */
  insufficientFunds: 422,
  /** With `limitCents`. */
  transferCapExceeded: 422,
  /** With `limitCents` and `remainingCents`. */
  dailyCapExceeded: 422,
  accountCannotPay: 422,
  dateTooFar: 422,
  dateNotAllowed: 422,
  alreadyPaid: 409,
  operationNotOpen: 409,
  operationExpired: 409,
  operationNotCancellable: 409,
};
