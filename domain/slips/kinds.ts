export const slipsKinds = {};
