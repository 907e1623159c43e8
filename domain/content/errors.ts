export const contentErrors = {};
