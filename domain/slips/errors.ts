export const slipsErrors = {};
