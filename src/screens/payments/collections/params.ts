export type CollectionsParams = {
  Collections: undefined;
  ComingUp: undefined;
};
