import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../domain/accounts/movement';
import {
  isFiltered,
  MAX_SEARCH_LENGTH,
} from '../../../domain/accounts/movementFilter';
import { useAnnouncement } from '../../helper/accessibility';
import { useErrorText } from '../../helper/useErrorText';
import type { ScreenProps } from '../../navigation/routes';
import ErrorState from '../components/ErrorState';
import IconButton from '../components/IconButton';
import ListScreen from '../components/ListScreen';
import Notice from '../components/Notice';
import SearchField from '../components/SearchField';
import SkeletonRows from '../components/SkeletonRows';
import AccountHero from './AccountHero';
import DayRow from './DayRow';
import ExportSheet from './ExportSheet';
import FilterChips from './filters/FilterChips';
import { useFilter } from './filters/useFilter';
import NoMovements from './NoMovements';
import StaleNotice from './StaleNotice';
import { useAccountName } from './useAccountName';
import { useAccounts } from './useAccounts';
import { useMovements } from './useMovements';

const AccountDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'AccountDetail'>) => {
  const { accountId } = route.params;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const nameOf = useAccountName();
  const balances = useAccounts();
  const account = balances.accounts.find(({ id }) => id === accountId);
  const { filter, typed, setTyped, change, clear } = useFilter(
    route.params.filter,
  );
  const { query, movements } = useMovements(accountId, filter);
  const [exporting, setExporting] = useState(false);

  const filtered = isFiltered(filter);
  const failed = query.isError && !query.isFetching;
  const found = query.hasNextPage
    ? 'accounts.list.foundMore'
    : 'accounts.list.found';
  useAnnouncement(
    filtered && movements && !query.isFetching
      ? t(found, { count: movements.length })
      : undefined,
  );

  const renderItem = useCallback(
    (movement: Movement, index: number) => (
      <DayRow
        movement={movement}
        first={movements?.[index - 1]?.bookingDate !== movement.bookingDate}
        last={movements?.[index + 1]?.bookingDate !== movement.bookingDate}
      />
    ),
    [movements],
  );

  return (
    <>
      <ListScreen
        title={account ? nameOf(account) : t('accounts.account')}
        actions={
          <>
            <IconButton
              icon={ChartColumn}
              tone="onBand"
              label={t('accounts.months.title')}
              onPress={() =>
                navigation.navigate('Months', { accountId }, { pop: true })
              }
            />
            <IconButton
              needsNetwork
              icon={Download}
              tone="onBand"
              label={t('accounts.export.title')}
              onPress={() => setExporting(true)}
            />
          </>
        }
        hero={account && <AccountHero account={account} />}
        overlap={24}
        offlineText={balances.offlineText}
        onRefresh={() =>
          Promise.all([
            balances.query.refetch(),
            query.refetch({ refetchCachedPages: false }),
          ])
        }
        header={
          <>
            <SearchField
              label={t('accounts.list.search')}
              maxLength={MAX_SEARCH_LENGTH}
              value={typed}
              onChangeText={setTyped}
            />
            <FilterChips filter={filter} onChange={change} onClear={clear} />
            <StaleNotice balances={balances} />
          </>
        }
        recycleRows
        data={movements ?? []}
        keyExtractor={movement => movement.id}
        renderItem={renderItem}
        onEndReached={
          query.hasNextPage && !failed ? query.fetchNextPage : undefined
        }
        loadingMore={query.isFetchingNextPage}
        afterRows={
          failed &&
          query.hasNextPage && (
            <Notice
              message={errorText(query.error)}
              action={{
                label: t('common.retry'),
                onPress: query.fetchNextPage,
              }}
            />
          )
        }
        empty={
          movements ? (
            <NoMovements onClear={filtered ? clear : undefined} />
          ) : failed ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : (
            <SkeletonRows count={6} />
          )
        }
      />
      {exporting && (
        <ExportSheet
          accountId={accountId}
          filter={filter}
          onClose={() => setExporting(false)}
        />
      )}
    </>
  );
};

export default AccountDetailScreen;
