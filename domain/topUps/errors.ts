export const topUpsErrors = {
  cutNotOffered: 422,
  operatorUnknown: 422,
  operatorOutOfService: 422,
};
