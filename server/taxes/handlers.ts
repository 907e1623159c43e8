export const taxesHandlers = {};
