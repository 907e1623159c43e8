export const topUpsScreens = {};
