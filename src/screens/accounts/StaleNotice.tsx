import { useTranslation } from 'react-i18next';
import { useOnline } from '../components/contexts';
import Notice from '../components/Notice';
import type { useAccounts } from './useAccounts';

/** Dates the balances when the bank can be reached but their refresh has failed. */
const StaleNotice = ({
  balances: { query, staleSince: moment },
}: {
  balances: ReturnType<typeof useAccounts>;
}) => {
  const { t } = useTranslation();
  if (!useOnline() || !moment) return null;

  return (
    <Notice
      tone="warning"
      message={t('accounts.staleSince', { moment })}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
};

export default StaleNotice;
