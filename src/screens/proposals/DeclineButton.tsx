import { useTranslation } from 'react-i18next';
import { useDeclineProposalMutation } from '../../store/api/proposals';
import Button from '../components/Button';
import ConfirmedAction from '../components/ConfirmedAction';
import { showToast } from '../components/toast';

const DeclineButton = ({ proposalId }: { proposalId: string }) => {
  const { t } = useTranslation();
  const [decline] = useDeclineProposalMutation();
  return (
    <ConfirmedAction
      title={t('proposals.decline.title')}
      message={t('proposals.decline.message')}
      confirmLabel={t('proposals.decline.confirm')}
      perform={() => decline({ params: { id: proposalId } })}
      onDone={() => showToast(t('proposals.decline.done'))}
    >
      {ask => (
        <Button
          needsNetwork
          variant="outlined"
          label={t('proposals.decline.action')}
          onPress={ask}
        />
      )}
    </ConfirmedAction>
  );
};

export default DeclineButton;
