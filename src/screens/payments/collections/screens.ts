export const collectionsScreens = {
  Collections: () => import('./CollectionsScreen'),
  RibaBill: () => import('./RibaBillScreen'),
  Mandate: () => import('./MandateScreen'),
  ComingUp: () => import('./ComingUpScreen'),
};
