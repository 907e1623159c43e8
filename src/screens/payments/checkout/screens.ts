export const checkoutScreens = {
  Review: () => import('./ReviewScreen'),
  Outcome: () => import('./OutcomeScreen'),
  Payments: () => import('./PaymentsScreen'),
};
