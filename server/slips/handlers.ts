export const slipsHandlers = {};
