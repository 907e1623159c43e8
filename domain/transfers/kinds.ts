export const transfersKinds = {};
