import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stands } from '../../../../domain/checkout/stage';
import { useFormat } from '../../../helper/useFormat';
import type { ScreenProps } from '../../../navigation/routes';
import { outcomeSeen } from '../../../store/checkout';
import { useAppDispatch } from '../../../store/hooks';
import Button from '../../components/Button';
import LoadingScreen from '../../components/LoadingScreen';
import ResultScreen from '../../components/ResultScreen';
import SaveQuickRepeatButton from '../quickRepeat/SaveQuickRepeatButton';
import CancelPaymentButton from './CancelPaymentButton';
import { KIND_LOOKS } from './kindLooks';
import OutcomeCard from './OutcomeCard';
import ShareReceiptButton from './ShareReceiptButton';
import { stageNow } from './stageNow';
import { useFollowedOperation } from './useFollowedOperation';
import { formLike, useOpenForm } from './useOpenForm';

/** A payment that has no answer after this long is called pending. */
const SENDING_MS = 10_000;

const LOOKS = {
  sending: { status: 'pending', icon: Send },
  pending: { status: 'pending' },
  scheduled: { status: 'success', icon: CalendarCheck },
  executed: { status: 'success' },
  returned: { status: 'cancelled', icon: Undo },
  cancelled: { status: 'cancelled' },
  rejected: { status: 'failure' },
} as const;

const OutcomeScreen = ({ route, navigation }: ScreenProps<'Outcome'>) => {
  const { operationId, afterReview = false } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const openForm = useOpenForm();
  const [eager, setEager] = useState(afterReview);
  const query = useFollowedOperation(operationId, { eager });
  const operation = query.data;

  useEffect(() => {
    const timer = setTimeout(() => setEager(false), SENDING_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (operation) dispatch(outcomeSeen(operation));
  }, [operation, dispatch]);

  if (!operation)
    return <LoadingScreen title={t('payments.outcome.title')} query={query} />;

  const stage = stageNow(operation);
  const shown = stage === 'pending' && eager ? 'sending' : stage;
  // The eye hides an amount, unless the customer has only just authorised it.
  const money = afterReview ? format.money : format.privateMoney;
  const unpaid = !stands(operation) || stage === 'returned';
  // The form of a payment that was never authorised is still underneath.
  const reopenForm = () =>
    operation.authorisedAt
      ? openForm(formLike(operation))
      : navigation.goBack();
  const leave = afterReview
    ? {
        label: t('common.backHome'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }
    : { label: t('common.close'), onPress: () => navigation.goBack() };

  return (
    <ResultScreen
      {...LOOKS[shown]}
      title={t(`payments.outcome.${KIND_LOOKS[operation.kind].noun}.${shown}`)}
      subtitle={t('payments.amountTo', {
        amount: money(operation.amountCents),
        payee: operation.payee,
      })}
      footer={
        <>
          {unpaid && (
            <Button
              label={t('payments.editAndRetry')}
              onPress={reopenForm}
              needsNetwork
            />
          )}
          {stage === 'scheduled' && (
            <CancelPaymentButton operation={operation} />
          )}
          <Button {...leave} variant={unpaid ? 'outlined' : 'primary'} />
        </>
      }
    >
      <OutcomeCard
        operation={operation}
        sending={shown === 'sending'}
        withFacts={!afterReview}
      />
      {!unpaid && shown !== 'sending' && (
        <>
          <ShareReceiptButton operation={operation} />
          <SaveQuickRepeatButton operation={operation} />
        </>
      )}
    </ResultScreen>
  );
};

export default OutcomeScreen;
