import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { awaitsAnswer } from '../../../domain/proposals/proposal';
import { useErrorText } from '../../helper/useErrorText';
import type { ScreenProps } from '../../navigation/routes';
import {
  useDeclineProposalMutation,
  useGetProposalQuery,
} from '../../store/api/proposals';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';
import Notice from '../components/Notice';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { showToast } from '../components/toast';
import DocumentList from '../signatures/DocumentList';
import SignButton from '../signatures/SignButton';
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
  const errorText = useErrorText();
  const query = useGetProposalQuery({ params });
  const [declineProposal, declining] = useDeclineProposalMutation();
  const [asking, setAsking] = useState(false);

  const decline = async () => {
    const { error } = await declineProposal({ params });
    setAsking(false);
    if (error) showToast(errorText(error), 'error');
    else showToast(t('proposals.decline.done'), 'success');
  };

  const acceptButton = query.data && awaitsAnswer(query.data) && (
    <SignButton
      subject={query.data}
      label={t('proposals.accept')}
      onPress={() => navigation.navigate('AcceptProposal', params)}
    />
  );

  return (
    <Screen title={t('proposals.one')} footer={acceptButton}>
      <QueryState query={query}>
        {proposal => (
          <>
            <ProposalCard proposal={proposal} />
            <DocumentList subject={proposal} closed={!awaitsAnswer(proposal)} />
            <Notice message={t(`proposals.notes.${NOTES[proposal.status]}`)} />
            {awaitsAnswer(proposal) && (
              <Button
                variant="outlined"
                label={t('proposals.decline.action')}
                needsNetwork
                onPress={() => setAsking(true)}
              />
            )}
          </>
        )}
      </QueryState>
      <ConfirmDialog
        visible={asking}
        title={t('proposals.decline.title')}
        message={t('proposals.decline.message')}
        confirmLabel={t('proposals.decline.confirm')}
        destructive
        needsNetwork
        loading={declining.isLoading}
        onConfirm={decline}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
};

export default ProposalScreen;
