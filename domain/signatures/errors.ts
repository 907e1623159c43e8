export const signaturesErrors = {};
