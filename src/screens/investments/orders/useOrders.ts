import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Order } from '../../../../domain/investments/order';
import { moneyMoved } from '../../../store/api/api';
import {
  useGetOrderQuery,
  useListOrdersInfiniteQuery,
} from '../../../store/api/investments';
import { useAppDispatch } from '../../../store/hooks';
import { useOnline } from '../../components/contexts';

const POLL_MS = 1500;

/** Asks again while orders are open and in view, and refreshes the money when one ends. */
function useFollowing({ refetch }: { refetch(): unknown }, openCount: number) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const polling = useOnline() && focused && openCount > 0;
  useEffect(() => {
    if (!polling) return undefined;
    const timer = setInterval(() => refetch(), POLL_MS);
    return () => clearInterval(timer);
  }, [polling, refetch]);

  const earlierCount = useRef(openCount);
  useEffect(() => {
    if (openCount < earlierCount.current) dispatch(moneyMoved());
    earlierCount.current = openCount;
  }, [openCount, dispatch]);
}

const countOpen = (orders: Order[]) =>
  orders.filter(({ status }) => status === 'submitted').length;

export function useOrders() {
  const query = useListOrdersInfiniteQuery({ query: {} });
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  const openCount = countOpen(items);
  useFollowing(query, openCount);
  return { query, items, openCount };
}

const stepsTaken = (order: Order) =>
  [order.submittedAt, order.cancelRequestedAt, order.endedAt].filter(Boolean)
    .length;

/** An order as it is now. A cached answer that is older than `seen` is passed over. */
export function useOrder(seen: Order) {
  const query = useGetOrderQuery({ params: { id: seen.id } });
  const { currentData } = query;
  const order =
    currentData && stepsTaken(currentData) >= stepsTaken(seen)
      ? currentData
      : seen;
  useFollowing(query, countOpen([order]));
  return order;
}
