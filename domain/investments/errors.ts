export const investmentsErrors = {
  isinInvalid: 422,
  instrumentTypeFixed: 409,
  instrumentNotTraded: 409,
  quantityFormat: 422,
  quantityAmbiguous: 422,
  quantityNotPositive: 422,
  quantityTooLarge: 422,
  quantityDecimals: 422,
  quantityNotWhole: 422,
  quantityNotInLots: 422,
  insufficientUnits: 422,
  /** With `limitCents`. */
  orderTooSmall: 422,
  /** With `limitCents`. */
  orderTooLarge: 422,
  /** With `dueCents`, which includes the margin, and `remainingCents`. */
  orderNotCovered: 422,
  orderNotOpen: 409,
  orderExpired: 409,
  orderNotCancellable: 409,
};
