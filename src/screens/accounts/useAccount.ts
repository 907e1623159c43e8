import { useListAccountsQuery } from '../../store/api/accounts';
import { answerOnly } from '../../store/api/answerOnly';

export const useAccount = (accountId: string | undefined) =>
  useListAccountsQuery(undefined, {
    selectFromResult: answerOnly,
  }).data?.items.find(({ id }) => id === accountId);
