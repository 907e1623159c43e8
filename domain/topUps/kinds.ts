export const topUpsKinds = {};
