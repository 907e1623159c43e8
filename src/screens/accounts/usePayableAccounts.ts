import { useMemo } from 'react';
import { canPayFrom } from '../../../domain/accounts/account';
import { useListAccountsQuery } from '../../store/api/accounts';
import { answerOnly } from '../../store/api/answerOnly';

export function usePayableAccounts() {
  const { data } = useListAccountsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  return useMemo(
    () => data?.items.filter(each => canPayFrom(each) && !each.hidden) ?? [],
    [data],
  );
}
