import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Operation } from '../../../../domain/payments/operation';
import { useErrorText } from '../../../helper/useErrorText';
import { useFormat } from '../../../helper/useFormat';
import { useCancelOperationMutation } from '../../../store/api/payments';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { showToast } from '../../components/toast';

const CancelPaymentButton = ({ operation }: { operation: Operation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const [cancel, { isLoading }] = useCancelOperationMutation();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    const { error } = await cancel({ params: { id: operation.id } });
    setAsking(false);
    if (error) showToast(errorText(error), 'error');
  }

  return (
    <>
      <Button
        variant="outlined"
        icon={CalendarX}
        label={t('payments.cancel.action')}
        onPress={() => setAsking(true)}
        needsNetwork
      />
      <ConfirmDialog
        visible={asking}
        title={t('payments.cancel.title')}
        message={t('payments.cancel.message', {
          amount: format.money(operation.amountCents),
          payee: operation.payee,
          day: format.day(operation.executionDate),
        })}
        confirmLabel={t('payments.cancel.confirm')}
        cancelLabel={t('payments.cancel.keep')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
        loading={isLoading}
        destructive
        needsNetwork
      />
    </>
  );
};

export default CancelPaymentButton;
