import { useMoneyRefresh } from '../../../hooks/useMoneyRefresh';
import { useListApplicationsQuery } from '../../../store/api/products';
import { answerOnly } from '../../../store/api/answerOnly';

export function useApplications() {
  const query = useListApplicationsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const all = query.data?.items ?? [];
  const decided = all.filter(({ decidedAt }) => decidedAt);
  // A decision opens an account or moves money without the app having asked.
  useMoneyRefresh(query.data && decided.length);

  return { query, decided, open: all.filter(({ decidedAt }) => !decidedAt) };
}
