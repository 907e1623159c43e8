import { useTranslation } from 'react-i18next';
import type { OperationRequest } from '../../../../domain/payments/api';
import { useAppNavigation } from '../../../navigation/routes';
import { prepareOperation } from '../../../store/checkout';
import { useAppDispatch } from '../../../store/hooks';
import { showToast } from '../../components/toast';
import { useSingleFlight } from '../../../helper/useSingleFlight';

/** Takes a payment to Review, under the idempotency key that its draft keeps. */
export function useCheckout(draftName: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { busy, run } = useSingleFlight();

  const start = (request: OperationRequest) =>
    run(async () => {
      const operation = await dispatch(prepareOperation(draftName, request));
      if (!navigation.isFocused()) return;
      if (operation.authorisedAt) {
        showToast(t('payments.unseen.first'), 'info');
        navigation.navigate('Outcome', { operationId: operation.id });
      } else {
        navigation.navigate('Review', { operationId: operation.id, draftName });
      }
    });

  return { start, busy };
}
