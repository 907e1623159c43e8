export const slipsErrors = {
  noticeNumberFormat: 422,
  billCodeFormat: 422,
  creditorCodeFormat: 422,
  postalCodeFormat: 422,
  postalAccountFormat: 422,
  mavRavFormat: 422,
  arrowIdFormat: 422,
  oneCharacter: 422,
  noticeUnknown: 422,
  noticeExpired: 409,
  /** With `dueCents`. */
  amountChanged: 409,
};
