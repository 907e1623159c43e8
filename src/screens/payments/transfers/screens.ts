export const transfersScreens = {
  Transfer: () => import('./TransferScreen'),
  PayeeCheck: () => import('./PayeeCheckScreen'),
  PaymentLimits: () => import('./PaymentLimitsScreen'),
  RaiseLimits: () => import('./RaiseLimitsScreen'),
};
