export const contentErrors = {
  imageUnreadable: 422,
  projectNeedsSector: 422,
};
