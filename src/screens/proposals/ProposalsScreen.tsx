import { useTranslation } from 'react-i18next';
import {
  awaitsAnswer,
  type Proposal,
} from '../../../domain/proposals/proposal';
import InboxArt from '../../images/InboxArt';
import type { ScreenProps } from '../../navigation/routes';
import { useListProposalsQuery } from '../../store/api/proposals';
import EmptyState from '../components/EmptyState';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Section from '../components/Section';
import ProposalCard from './ProposalCard';

const ProposalsScreen = ({ navigation }: ScreenProps<'Proposals'>) => {
  const { t } = useTranslation();
  const query = useListProposalsQuery();
  const proposals = query.data?.items ?? [];
  const waiting = proposals.filter(awaitsAnswer);
  const past = proposals.filter(proposal => !awaitsAnswer(proposal));

  const entry = (proposal: Proposal) => (
    <ProposalCard
      key={proposal.id}
      proposal={proposal}
      onPress={() => navigation.navigate('Proposal', { id: proposal.id })}
    />
  );
  const empty = (
    <EmptyState
      illustration={InboxArt}
      title={t('proposals.empty.title')}
      message={t('proposals.empty.message')}
      action={{
        label: t('proposals.empty.action'),
        onPress: () => navigation.navigate('Branches'),
      }}
    />
  );

  return (
    <Screen title={t('proposals.title')} onRefresh={query.refetch}>
      <QueryState query={query} isEmpty={() => !proposals.length} empty={empty}>
        {() => (
          <>
            {waiting.map(entry)}
            {waiting.length > 0 && past.length > 0 && (
              <Section title={t('proposals.past')} />
            )}
            {past.map(entry)}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ProposalsScreen;
