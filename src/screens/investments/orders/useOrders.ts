import { useMoneyRefresh } from '../../../hooks/useMoneyRefresh';
import { useListOrdersInfiniteQuery } from '../../../store/api/investments';
import { usePolling } from './usePolling';

/** The customer's orders, kept fresh. When one ends, balances and positions are read again. */
export function useOrders() {
  const query = useListOrdersInfiniteQuery({ query: {} });
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  const openCount = items.filter(({ status }) => status === 'submitted').length;
  usePolling(query, openCount > 0);
  useMoneyRefresh(query.data && openCount);

  return { query, items, openCount };
}
