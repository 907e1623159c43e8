export const accountsScreens = {
  AccountDetail: () => import('./AccountDetailScreen'),
  MovementDetail: () => import('./MovementDetailScreen'),
  Months: () => import('./months/MonthsScreen'),
  Receive: () => import('./receive/ReceiveScreen'),
  PersonaliseAccounts: () => import('./personalise/PersonaliseAccountsScreen'),
};
