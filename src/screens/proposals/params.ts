export type ProposalsParams = {
  Proposals: undefined;
};
