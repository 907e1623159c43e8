import { useTranslation } from 'react-i18next';
import { awaitsAnswer } from '../../../domain/proposals/proposal';
import type { ScreenProps } from '../../navigation/routes';
import { useGetProposalQuery } from '../../store/api/proposals';
import Notice from '../components/Notice';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import DocumentList from '../signatures/DocumentList';
import SignButton from '../signatures/SignButton';
import DeclineButton from './DeclineButton';
import ProposalCard from './ProposalCard';

const NOTES = {
  new: 'waiting',
  read: 'waiting',
  accepted: 'accepted',
  declined: 'declined',
  expired: 'expired',
} as const;

const ProposalScreen = ({
  route: { params },
  navigation,
}: ScreenProps<'Proposal'>) => {
  const { t } = useTranslation();
  const query = useGetProposalQuery({ params });

  const acceptButton = query.data && awaitsAnswer(query.data) && (
    <SignButton
      subject={query.data}
      label={t('proposals.accept')}
      onPress={() => navigation.navigate('AcceptProposal', params)}
    />
  );

  return (
    <Screen
      title={t('proposals.one')}
      footer={acceptButton}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {proposal => (
          <>
            <ProposalCard proposal={proposal} />
            <DocumentList subject={proposal} closed={!awaitsAnswer(proposal)} />
            <Notice message={t(`proposals.notes.${NOTES[proposal.status]}`)} />
            {awaitsAnswer(proposal) && (
              <DeclineButton proposalId={proposal.id} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ProposalScreen;
