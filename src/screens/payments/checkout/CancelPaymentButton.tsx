import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import type { Operation } from '../../../../domain/payments/operation';
import { useFormat } from '../../../helper/useFormat';
import { useCancelOperationMutation } from '../../../store/api/payments';
import Button from '../../components/Button';
import ConfirmedAction from '../../components/ConfirmedAction';

const CancelPaymentButton = ({ operation }: { operation: Operation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [cancel] = useCancelOperationMutation();

  return (
    <ConfirmedAction
      title={t('payments.cancel.title')}
      message={t('payments.cancel.message', {
        amount: format.money(operation.amountCents),
        payee: operation.payee,
        day: format.day(operation.executionDate),
      })}
      confirmLabel={t('payments.cancel.confirm')}
      cancelLabel={t('payments.cancel.keep')}
      perform={() => cancel({ params: { id: operation.id } })}
    >
      {ask => (
        <Button
          variant="outlined"
          icon={CalendarX}
          label={t('payments.cancel.action')}
          onPress={ask}
          needsNetwork
        />
      )}
    </ConfirmedAction>
  );
};

export default CancelPaymentButton;
