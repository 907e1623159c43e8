export const investmentsErrors = {};
