export const taxesKinds = {};
