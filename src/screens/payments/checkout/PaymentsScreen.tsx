import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OperationGroup } from '../../../../domain/checkout/api';
import type { Operation } from '../../../../domain/payments/operation';
import { useMoneyRefresh } from '../../../hooks/useMoneyRefresh';
import CalendarArt from '../../../images/CalendarArt';
import type { ScreenProps } from '../../../navigation/routes';
import { useListOperationsInfiniteQuery } from '../../../store/api/payments';
import { space } from '../../../theme';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import GroupedRow from '../../components/GroupedRow';
import ListScreen from '../../components/ListScreen';
import SkeletonRows from '../../components/SkeletonRows';
import Text from '../../components/Text';
import DailyCapCard from './DailyCapCard';
import OperationRow from './OperationRow';
import { useFollowedOperation } from './useFollowedOperation';

function useGroup(group: OperationGroup) {
  const query = useListOperationsInfiniteQuery({ query: { group } });
  const operations = query.data?.pages.flatMap(page => page.items) ?? [];
  const rows = operations.map((operation, index) => ({
    group,
    operation,
    first: index === 0,
    last: index === operations.length - 1,
  }));
  return { query, rows };
}

/** Follows a pending payment, and has the list read again once it has ended. */
const FollowedRow = ({ operation }: { operation: Operation }) => {
  const latest = useFollowedOperation(operation.id).data ?? operation;
  useMoneyRefresh(latest.status);
  return <OperationRow operation={latest} />;
};

const PaymentsScreen = ({ navigation }: ScreenProps<'Payments'>) => {
  const { t } = useTranslation();
  const groups = [useGroup('pending'), useGroup('scheduled'), useGroup('past')];
  const queries = groups.map(({ query }) => query);
  // A group is drawn only once those above it are whole, so that rows never jump.
  const unfinished = queries.find(query => !query.data || query.hasNextPage);
  const drawn = unfinished
    ? groups.slice(0, queries.indexOf(unfinished) + 1)
    : groups;
  const rows = drawn.flatMap(group => group.rows);
  const refresh = () => Promise.all(queries.map(query => query.refetch()));

  const rest = unfinished?.error ? (
    <ErrorState error={unfinished.error} onRetry={refresh} />
  ) : (
    unfinished && !unfinished.data && <SkeletonRows />
  );
  const empty = (
    <EmptyState
      illustration={CalendarArt}
      title={t('payments.list.emptyTitle')}
      message={t('payments.list.emptyMessage')}
      action={{
        label: t('payments.list.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Pay' }),
      }}
    />
  );

  return (
    <ListScreen
      title={t('payments.list.title')}
      header={rows.length > 0 && <DailyCapCard />}
      data={rows}
      keyExtractor={({ group, operation }) => `${group}/${operation.id}`}
      renderItem={({ group, operation, first, last }, index) => (
        <>
          {first && (
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              style={[styles.heading, index > 0 && styles.laterHeading]}
            >
              {t(`payments.list.${group}`)}
            </Text>
          )}
          <GroupedRow first={first} last={last}>
            {group === 'pending' ? (
              <FollowedRow operation={operation} />
            ) : (
              <OperationRow operation={operation} />
            )}
          </GroupedRow>
        </>
      )}
      empty={unfinished ? rest : empty}
      afterRows={rows.length > 0 && rest}
      onRefresh={refresh}
      onEndReached={() => unfinished?.hasNextPage && unfinished.fetchNextPage()}
      loadingMore={unfinished?.isFetchingNextPage}
    />
  );
};

export default PaymentsScreen;

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs, paddingBottom: space.md },
  laterHeading: { paddingTop: space.lg },
});
