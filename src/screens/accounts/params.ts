export type AccountsParams = {
  AccountDetail: { accountId: string };
  MovementDetail: { accountId: string; movementId: string };
  Receive: { accountId: string };
  PersonaliseAccounts: undefined;
};
