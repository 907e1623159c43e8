import { useEffect, useRef } from 'react';
import { moneyMoved } from '../../../store/api/api';
import { useListApplicationsQuery } from '../../../store/api/products';
import { useAppDispatch } from '../../../store/hooks';

export function useApplications() {
  const dispatch = useAppDispatch();
  const query = useListApplicationsQuery();
  const all = query.data?.items ?? [];
  const decided = all.filter(({ decidedAt }) => decidedAt);

  // A decision opens an account or moves money without the app having asked.
  const decisions = query.data && decided.length;
  const seen = useRef(decisions);
  useEffect(() => {
    if (seen.current !== undefined && seen.current !== decisions)
      dispatch(moneyMoved());
    seen.current = decisions;
  }, [decisions, dispatch]);

  return { query, decided, open: all.filter(({ decidedAt }) => !decidedAt) };
}
