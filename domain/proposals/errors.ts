export const proposalsErrors = {
  proposalExpired: 409,
  proposalAnswered: 409,
};
