export const accountsErrors = {
  periodReversed: 422,
  amountRangeReversed: 422,
  /** With `max`. */
  statementTooLong: 422,
};
