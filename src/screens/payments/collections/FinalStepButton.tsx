import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../helper/useErrorText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { showToast } from '../../components/toast';

interface Props {
  step: 'refuse' | 'revoke';
  creditor: string;
  take(): Promise<unknown>;
}

/** Refuses a bill or revokes a mandate. Neither can be undone, so it asks first. */
const FinalStepButton = ({ step, creditor, take }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [stage, setStage] = useState<'asking' | 'sending'>();

  async function confirm() {
    setStage('sending');
    await take().then(
      () => showToast(t(`collections.${step}.done`), 'success'),
      error => showToast(errorText(error), 'error'),
    );
    setStage(undefined);
  }

  return (
    <>
      <Button
        variant="outlined"
        label={t(`collections.${step}.action`)}
        onPress={() => setStage('asking')}
        needsNetwork
      />
      <ConfirmDialog
        visible={!!stage}
        title={t(`collections.${step}.title`)}
        message={t(`collections.${step}.message`, { creditor })}
        confirmLabel={t(`collections.${step}.confirm`)}
        destructive
        needsNetwork
        loading={stage === 'sending'}
        onConfirm={confirm}
        onCancel={() => setStage(undefined)}
      />
    </>
  );
};

export default FinalStepButton;
