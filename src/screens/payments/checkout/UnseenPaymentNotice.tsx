import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../helper/useFormat';
import { useAppNavigation } from '../../../navigation/routes';
import { unseenPayment } from '../../../store/checkout';
import { useAppDispatch } from '../../../store/hooks';
import Notice from '../../components/Notice';
import { KIND_LOOKS } from './kindLooks';
import { STAGE_TONES, stageNow } from './stageNow';
import { useFollowedOperation } from './useFollowedOperation';

const StatusNotice = ({ operationId }: { operationId: string }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const operation = useFollowedOperation(operationId).data;
  if (!operation?.authorisedAt) return null;

  const stage = stageNow(operation);
  return (
    <Notice
      tone={STAGE_TONES[stage]}
      title={t(`payments.outcome.${KIND_LOOKS[operation.kind].noun}.${stage}`)}
      message={t('payments.amountTo', {
        amount: format.privateMoney(operation.amountCents),
        payee: operation.payee,
      })}
      onPress={() => navigation.navigate('Outcome', { operationId })}
    />
  );
};

/** The true status of a payment that the customer left, or lost, before it had ended. */
const UnseenPaymentNotice = () => {
  const dispatch = useAppDispatch();
  const unseen = useIsFocused() && dispatch(unseenPayment()).read();
  return unseen ? (
    <StatusNotice key={unseen.operationId} operationId={unseen.operationId} />
  ) : null;
};

export default UnseenPaymentNotice;
