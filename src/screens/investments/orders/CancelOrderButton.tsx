import { useTranslation } from 'react-i18next';
import { useCancelOrderMutation } from '../../../store/api/investments';
import Button from '../../components/Button';
import ConfirmedAction from '../../components/ConfirmedAction';

const CancelOrderButton = ({ orderId }: { orderId: string }) => {
  const { t } = useTranslation();
  const [cancel] = useCancelOrderMutation();
  return (
    <ConfirmedAction
      title={t('investments.order.cancelTitle')}
      message={t('investments.order.cancelMessage')}
      confirmLabel={t('investments.order.cancelConfirm')}
      cancelLabel={t('investments.order.keep')}
      perform={() => cancel({ params: { id: orderId } })}
    >
      {ask => (
        <Button
          needsNetwork
          variant="outlined"
          label={t('investments.order.cancel')}
          onPress={ask}
        />
      )}
    </ConfirmedAction>
  );
};

export default CancelOrderButton;
