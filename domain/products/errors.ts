export const productsErrors = {
  productNotOffered: 409,
  /** The bank changed its conditions after the documents were made. */
  offerChanged: 409,
  choiceNotOffered: 422,
  /** With `limitCents`. */
  amountBelowOffer: 422,
  /** With `limitCents`. */
  amountAboveOffer: 422,
  cardNameFormat: 422,
  applicationNotUnderReview: 409,
};
