import { useMoneyRefresh } from '../../../hooks/useMoneyRefresh';
import { paymentsApi, useGetOperationQuery } from '../../../store/api/payments';
import { stageNow } from './stageNow';

export const EAGER_POLL_MS = 1000;
const PATIENT_POLL_MS = 3000;

/** Asks about a payment for as long as it is pending, and refreshes balances and lists as it moves on. */
export function useFollowedOperation(id: string, { eager = false } = {}) {
  const input = { params: { id } };
  const { data: known } =
    paymentsApi.endpoints.getOperation.useQueryState(input);
  const interval = eager ? EAGER_POLL_MS : PATIENT_POLL_MS;
  const query = useGetOperationQuery(input, {
    pollingInterval: known && stageNow(known) === 'pending' ? interval : 0,
    skipPollingIfUnfocused: true,
  });

  useMoneyRefresh(known && `${known.status}/${known.funds}`);
  return query;
}
