import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmedAction from '../../components/ConfirmedAction';
import { showToast } from '../../components/toast';

interface Props {
  step: 'refuse' | 'revoke';
  creditor: string;
  perform(): Promise<{ error?: unknown }>;
}

/** Refuses a bill or revokes a mandate. Neither can be undone, so it asks first. */
const FinalStepButton = ({ step, creditor, perform }: Props) => {
  const { t } = useTranslation();
  return (
    <ConfirmedAction
      title={t(`collections.${step}.title`)}
      message={t(`collections.${step}.message`, { creditor })}
      confirmLabel={t(`collections.${step}.confirm`)}
      perform={perform}
      onDone={() => showToast(t(`collections.${step}.done`))}
    >
      {ask => (
        <Button
          variant="outlined"
          label={t(`collections.${step}.action`)}
          onPress={ask}
          needsNetwork
        />
      )}
    </ConfirmedAction>
  );
};

export default FinalStepButton;
