export const collectionsScreens = {};
