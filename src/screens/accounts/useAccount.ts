import { useListAccountsQuery } from '../../store/api/accounts';

export const useAccount = (accountId: string | undefined) =>
  useListAccountsQuery().data?.items.find(({ id }) => id === accountId);
