export const investmentsScreens = {};
