export const topUpsErrors = {};
