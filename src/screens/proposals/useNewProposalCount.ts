import { MINUTE_MS } from '../../../domain/calendar/days';
import { useListProposalsQuery } from '../../store/api/proposals';
import { answerOnly } from '../../store/api/answerOnly';

export function useNewProposals() {
  const { data } = useListProposalsQuery(undefined, {
    selectFromResult: answerOnly,
    pollingInterval: MINUTE_MS,
    skipPollingIfUnfocused: true,
  });
  return data?.items.filter(({ status }) => status === 'new') ?? [];
}

export const useNewProposalCount = () => useNewProposals().length;
