export type ContentParams = {
  Branches: undefined;
  Contacts: undefined;
};
