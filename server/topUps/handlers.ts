export const topUpsHandlers = {};
