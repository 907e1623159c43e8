export const quickRepeatErrors = {};
