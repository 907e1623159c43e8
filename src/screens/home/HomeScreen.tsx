import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LockedArt from '../../images/LockedArt';
import Logo from '../../images/Logo';
import { useAppNavigation } from '../../navigation/routes';
import { api, moneyMoved } from '../../store/api/api';
import { useAppDispatch } from '../../store/hooks';
import NoAccounts from '../accounts/NoAccounts';
import StaleNotice from '../accounts/StaleNotice';
import { useAccounts } from '../accounts/useAccounts';
import EmptyState from '../components/EmptyState';
import ListRow from '../components/ListRow';
import QueryState from '../components/QueryState';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ServiceNotices from '../content/ServiceNotices';
import UnseenPaymentNotice from '../payments/checkout/UnseenPaymentNotice';
import ComingUpCard from '../payments/collections/ComingUpCard';
import QuickRepeatStrip from '../payments/quickRepeat/QuickRepeatStrip';
import { AccountCardSkeleton } from './AccountCard';
import AccountPager from './AccountPager';
import Greeting from './Greeting';
import HomeActions from './HomeActions';
import LatestMovements from './LatestMovements';
import Shortcuts from './Shortcuts';

/** Each part asks for its own data as it mounts, so that all the calls go out together. */
const HomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { query, accounts, offlineText } = useAccounts();
  const [page, setPage] = useState(0);
  const shown = accounts.filter(account => !account.hidden);
  const current = shown[page] ?? shown.at(-1);

  const refresh = () => {
    dispatch(moneyMoved());
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };

  const allHidden = (
    <EmptyState
      illustration={LockedArt}
      title={t('home.allHidden')}
      message={t('home.allHiddenHint')}
      action={{
        label: t('accounts.personalise.title'),
        onPress: () => navigation.navigate('PersonaliseAccounts'),
      }}
    />
  );

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Home')}
      titleContent={<Logo />}
      actions={<HomeActions />}
      hero={<Greeting />}
      overlap={90}
      offlineText={offlineText}
      onRefresh={refresh}
    >
      <QueryState
        query={query}
        skeleton={<AccountCardSkeleton />}
        isEmpty={() => shown.length === 0}
        empty={accounts.length > 0 ? allHidden : <NoAccounts />}
      >
        {() => (
          <AccountPager accounts={shown} current={current} onPage={setPage} />
        )}
      </QueryState>
      <StaleNotice query={query} />
      <UnseenPaymentNotice />
      <Shortcuts accounts={shown} current={current} />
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
    </Screen>
  );
};

export default HomeScreen;
