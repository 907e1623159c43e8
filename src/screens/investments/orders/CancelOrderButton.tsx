import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../helper/useErrorText';
import { useCancelOrderMutation } from '../../../store/api/investments';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { showToast } from '../../components/toast';

const CancelOrderButton = ({ orderId }: { orderId: string }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [cancel, { isLoading }] = useCancelOrderMutation();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    const { error } = await cancel({ params: { id: orderId } });
    setAsking(false);
    if (error) showToast(errorText(error), 'error');
  }

  return (
    <>
      <Button
        needsNetwork
        variant="outlined"
        label={t('investments.order.cancel')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        needsNetwork
        visible={asking}
        title={t('investments.order.cancelTitle')}
        message={t('investments.order.cancelMessage')}
        confirmLabel={t('investments.order.cancelConfirm')}
        cancelLabel={t('investments.order.keep')}
        loading={isLoading}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
};

export default CancelOrderButton;
