export const proposalsScreens = {};
