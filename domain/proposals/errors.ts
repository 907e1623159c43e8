export const proposalsErrors = {};
