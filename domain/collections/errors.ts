export const collectionsErrors = {
  ribaPaid: 409,
  ribaRefused: 409,
  ribaExpired: 409,
  mandateRevoked: 409,
};
