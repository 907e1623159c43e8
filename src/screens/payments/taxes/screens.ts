export const taxesScreens = {};
