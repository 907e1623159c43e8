export type CollectionsParams = {
  Collections: undefined;
  RibaBill: { billId: string };
  Mandate: { mandateId: string };
  ComingUp: undefined;
};
