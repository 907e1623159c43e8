import type { Operation } from '../../../../domain/payments/operation';
import { useListAccountsQuery } from '../../../store/api/accounts';

export const usePayingAccount = ({ accountId }: Operation) =>
  useListAccountsQuery().data?.items.find(({ id }) => id === accountId);
