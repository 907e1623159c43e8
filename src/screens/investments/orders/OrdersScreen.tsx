import { useTranslation } from 'react-i18next';
import DocumentsArt from '../../../images/DocumentsArt';
import type { ScreenProps } from '../../../navigation/routes';
import EmptyState from '../../components/EmptyState';
import GroupedRow from '../../components/GroupedRow';
import ListScreen from '../../components/ListScreen';
import QueryState from '../../components/QueryState';
import OrderRow from './OrderRow';
import { useOrders } from './useOrders';

const OrdersScreen = ({ navigation }: ScreenProps<'Orders'>) => {
  const { t } = useTranslation();
  const { query, items } = useOrders();

  return (
    <ListScreen
      title={t('investments.orders.title')}
      data={items}
      keyExtractor={order => order.id}
      renderItem={(order, index) => (
        <GroupedRow first={index === 0} last={index === items.length - 1}>
          <OrderRow order={order} />
        </GroupedRow>
      )}
      empty={
        <QueryState query={query}>
          {() => (
            <EmptyState
              illustration={DocumentsArt}
              title={t('investments.orders.emptyTitle')}
              message={t('investments.orders.emptyMessage')}
              action={{
                label: t('investments.catalogue.invitation'),
                onPress: () => navigation.navigate('Catalogue'),
              }}
            />
          )}
        </QueryState>
      }
      onRefresh={query.refetch}
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
      loadingMore={query.isFetchingNextPage}
    />
  );
};

export default OrdersScreen;
