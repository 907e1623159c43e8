export const slipsScreens = {};
