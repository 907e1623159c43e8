export const taxesErrors = {};
