import { useEffect, useRef } from 'react';
import { moneyMoved } from '../../../store/api/api';
import { useListOrdersInfiniteQuery } from '../../../store/api/investments';
import { useAppDispatch } from '../../../store/hooks';
import { usePolling } from './usePolling';

/** The customer's orders, kept fresh. When one ends, balances and positions are read again. */
export function useOrders() {
  const dispatch = useAppDispatch();
  const query = useListOrdersInfiniteQuery({ query: {} });
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  const openCount = items.filter(({ status }) => status === 'submitted').length;
  usePolling(query, openCount > 0);

  const earlierCount = useRef(openCount);
  useEffect(() => {
    if (openCount < earlierCount.current) dispatch(moneyMoved());
    earlierCount.current = openCount;
  }, [openCount, dispatch]);

  return { query, items, openCount };
}
