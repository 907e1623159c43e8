export const transfersScreens = {};
