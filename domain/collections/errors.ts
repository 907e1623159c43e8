export const collectionsErrors = {};
