export const useNewProposalCount = (): number => 0;
