import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Logo from '../../images/Logo';
import MovementsArt from '../../images/MovementsArt';
import { useAppNavigation } from '../../navigation/routes';
import { api, moneyMoved } from '../../store/api/api';
import { useAppDispatch } from '../../store/hooks';
import NoAccounts from '../accounts/NoAccounts';
import StaleNotice from '../accounts/StaleNotice';
import { useAccounts } from '../accounts/useAccounts';
import EmptyState from '../components/EmptyState';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { AccountCardSkeleton } from './AccountCard';
import AccountPager from './AccountPager';
import Greeting from './Greeting';
import HomeActions from './HomeActions';
import HomeSections from './HomeSections';

/** Each part asks for its own data as it mounts, so that all the calls go out together. */
const HomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const balances = useAccounts();
  const { query, accounts, offlineText } = balances;
  const [page, setPage] = useState(0);
  const shown = useMemo(
    () => accounts.filter(account => !account.hidden),
    [accounts],
  );
  const current = shown[page] ?? shown.at(-1);

  const refresh = () => {
    dispatch(moneyMoved());
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };

  const allHidden = (
    <EmptyState
      illustration={MovementsArt}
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
      atOnce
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
      <StaleNotice balances={balances} />
      <HomeSections accounts={shown} current={current} />
    </Screen>
  );
};

export default HomeScreen;
