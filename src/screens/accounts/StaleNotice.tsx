import { useTranslation } from 'react-i18next';
import { useFormat } from '../../helper/useFormat';
import { useOnline } from '../components/contexts';
import Notice from '../components/Notice';
import type { useAccounts } from './useAccounts';

/** Dates the balances when the bank can be reached but their refresh has failed. */
const StaleNotice = ({
  query,
}: Pick<ReturnType<typeof useAccounts>, 'query'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const stale = useOnline() && query.isError && !query.isFetching;
  if (!stale || !query.fulfilledTimeStamp) return null;

  const moment = format.moment(
    new Date(query.fulfilledTimeStamp).toISOString(),
  );
  return (
    <Notice
      tone="warning"
      message={t('accounts.staleSince', { moment })}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
};

export default StaleNotice;
