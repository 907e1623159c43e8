import AcceptProposalScreen from './AcceptProposalScreen';
import ProposalScreen from './ProposalScreen';
import ProposalsScreen from './ProposalsScreen';

export const proposalsScreens = {
  Proposals: () => ProposalsScreen,
  Proposal: () => ProposalScreen,
  AcceptProposal: () => AcceptProposalScreen,
};
