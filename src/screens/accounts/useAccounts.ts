import { useTranslation } from 'react-i18next';
import { useFormat } from '../../helper/useFormat';
import { useListAccountsQuery } from '../../store/api/accounts';
import { answerOnly } from '../../store/api/answerOnly';
import { useOnline } from '../components/contexts';

/** The accounts, with the time of their balances whenever those cannot be refreshed. */
export function useAccounts() {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const query = useListAccountsQuery(undefined, {
    selectFromResult: result => ({
      ...answerOnly(result),
      staleAt: online && !result.isError ? 0 : result.fulfilledTimeStamp,
    }),
  });
  const staleSince = query.staleAt
    ? format.moment(new Date(query.staleAt).toISOString())
    : undefined;
  return {
    query,
    accounts: query.data?.items ?? [],
    staleSince,
    offlineText:
      staleSince && t('accounts.offlineSince', { moment: staleSince }),
  };
}
