export type ProposalsParams = {
  Proposals: undefined;
  Proposal: { id: string };
  AcceptProposal: { id: string };
};
