import { useEffect } from 'react';
import type { Order } from '../../../../domain/investments/order';
import { moneyMoved } from '../../../store/api/api';
import { useGetOrderQuery } from '../../../store/api/investments';
import { useAppDispatch } from '../../../store/hooks';
import { usePolling } from './usePolling';

const stepsTaken = (order: Order) =>
  [order.submittedAt, order.cancelRequestedAt, order.endedAt].filter(Boolean)
    .length;

/** An order as it is now. A cached answer that is older than `seen` is passed over. */
export function useOrder(seen: Order) {
  const dispatch = useAppDispatch();
  const query = useGetOrderQuery({ params: { id: seen.id } });
  const { currentData } = query;
  const order =
    currentData && stepsTaken(currentData) >= stepsTaken(seen)
      ? currentData
      : seen;
  usePolling(query, order.status === 'submitted');

  // Positions that were read on authorising may be from just before the fill.
  const justEnded = !!order.endedAt && !seen.endedAt;
  useEffect(() => {
    if (justEnded) dispatch(moneyMoved());
  }, [justEnded, dispatch]);

  return order;
}
