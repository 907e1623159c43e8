export type InvestmentsParams = {
  PensionFund: undefined;
  Catalogue: undefined;
};
