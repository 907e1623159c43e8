import { useTranslation } from 'react-i18next';
import { useFormat } from '../../helper/useFormat';
import { useListAccountsQuery } from '../../store/api/accounts';

/** The accounts, with the sentence that dates their balances while offline. */
export function useAccounts() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useListAccountsQuery();
  const fetchedAt = query.fulfilledTimeStamp;
  return {
    query,
    accounts: query.data?.items ?? [],
    offlineText: fetchedAt
      ? t('accounts.offlineSince', {
          moment: format.moment(new Date(fetchedAt).toISOString()),
        })
      : undefined,
  };
}
