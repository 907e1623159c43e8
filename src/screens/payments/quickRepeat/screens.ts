export const quickRepeatScreens = {};
