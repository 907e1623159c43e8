export const proposalsScreens = {
  Proposals: () => import('./ProposalsScreen'),
  Proposal: () => import('./ProposalScreen'),
  AcceptProposal: () => import('./AcceptProposalScreen'),
};
