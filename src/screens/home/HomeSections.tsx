import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../../domain/accounts/account';
import { useAppNavigation } from '../../navigation/routes';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import ServiceNotices from '../content/ServiceNotices';
import UnseenPaymentNotice from '../payments/checkout/UnseenPaymentNotice';
import ComingUpCard from '../payments/collections/ComingUpCard';
import QuickRepeatStrip from '../payments/quickRepeat/QuickRepeatStrip';
import LatestMovements from './LatestMovements';
import Shortcuts from './Shortcuts';

interface Props {
  accounts: Account[];
  current?: Account;
}

const HomeSections = ({ accounts, current }: Props) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <UnseenPaymentNotice />
      <Shortcuts accounts={accounts} current={current} />
      <ServiceNotices />
      <ComingUpCard onlyWhenNear />
      <QuickRepeatStrip />
      <LatestMovements current={current} />
      {current && (
        <RowGroup>
          <ListRow
            chevron
            icon={ChartColumn}
            iconTone="soft"
            title={t('accounts.months.title')}
            subtitle={t('accounts.months.teaser')}
            onPress={() =>
              navigation.navigate('Months', { accountId: current.id })
            }
          />
        </RowGroup>
      )}
    </>
  );
};

export default HomeSections;
