import { useEffect, useRef } from 'react';
import { moneyMoved } from '../../../store/api/api';
import { paymentsApi, useGetOperationQuery } from '../../../store/api/payments';
import { useAppDispatch } from '../../../store/hooks';
import { stageNow } from './stageNow';

export const EAGER_POLL_MS = 1000;
const PATIENT_POLL_MS = 3000;

/** Asks about a payment for as long as it is pending, and refreshes balances when its money moves. */
export function useFollowedOperation(id: string, { eager = false } = {}) {
  const dispatch = useAppDispatch();
  const input = { params: { id } };
  const { data: known } =
    paymentsApi.endpoints.getOperation.useQueryState(input);
  const interval = eager ? EAGER_POLL_MS : PATIENT_POLL_MS;
  const query = useGetOperationQuery(input, {
    pollingInterval: known && stageNow(known) === 'pending' ? interval : 0,
    skipPollingIfUnfocused: true,
  });

  const funds = known?.funds;
  const fundsBefore = useRef(funds);
  useEffect(() => {
    if (fundsBefore.current && fundsBefore.current !== funds)
      dispatch(moneyMoved());
    fundsBefore.current = funds;
  }, [funds, dispatch]);

  return query;
}
