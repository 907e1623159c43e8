import { useEffect, useMemo } from 'react';
import type { MovementFilter } from '../../../domain/accounts/movementFilter';
import {
  accountsApi,
  useListMovementsInfiniteQuery,
} from '../../store/api/accounts';
import { useAppDispatch } from '../../store/hooks';
import { joinPages } from './joinPages';

/** `filter` must keep its identity until it changes, since a change cancels the call under way. */
export function useMovements(accountId: string, filter: MovementFilter) {
  const dispatch = useAppDispatch();
  const input = useMemo(
    () => ({ params: { id: accountId }, query: filter }),
    [accountId, filter],
  );
  const query = useListMovementsInfiniteQuery(input);

  useEffect(
    () => () =>
      dispatch(
        accountsApi.util.getRunningQueryThunk('listMovements', input),
      )?.abort(),
    [dispatch, input],
  );

  // The last results stay while the next load, but never stand in for a search that failed.
  const data = query.isError ? query.currentData : query.data;
  const movements = useMemo(() => data && joinPages(data.pages), [data]);
  return { query, movements };
}
