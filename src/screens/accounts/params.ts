import type { Movement } from '../../../domain/accounts/movement';
import type { MovementFilter } from '../../../domain/accounts/movementFilter';

export type AccountsParams = {
  AccountDetail: { accountId: string; filter?: MovementFilter };
  /** `listed` is the row that was tapped, which shows at once and offline. */
  MovementDetail: { accountId: string; movementId: string; listed?: Movement };
  Months: { accountId: string };
  Receive: { accountId: string };
  PersonaliseAccounts: undefined;
};
