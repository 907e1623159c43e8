import { useMemo } from 'react';
import { canPayFrom } from '../../../domain/accounts/account';
import { useListAccountsQuery } from '../../store/api/accounts';

export function usePayableAccounts() {
  const { data } = useListAccountsQuery();
  return useMemo(
    () => data?.items.filter(each => canPayFrom(each) && !each.hidden) ?? [],
    [data],
  );
}
