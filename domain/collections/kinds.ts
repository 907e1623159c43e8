export const collectionsKinds = {};
