import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransfer } from '../../../../domain/payments/limits';
import { totalCents } from '../../../../domain/payments/operation';
import { useFormat } from '../../../helper/useFormat';
import { useDraft } from '../../../hooks/useDraft';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useAuthoriseOperationMutation,
  useChallengeOperationMutation,
  useGetOperationQuery,
} from '../../../store/api/payments';
import { unseenPayment } from '../../../store/checkout';
import { useAppDispatch } from '../../../store/hooks';
import AuthorisationButtons from '../../auth/authorisation/AuthorisationButtons';
import AuthorisationCard from '../../auth/authorisation/AuthorisationCard';
import { useAuthorisation } from '../../auth/authorisation/useAuthorisation';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import ReviewCard from './ReviewCard';
import { EAGER_POLL_MS } from './useFollowedOperation';

const ReviewScreen = ({ route, navigation }: ScreenProps<'Review'>) => {
  const { operationId, draftName } = route.params;
  const params = { id: operationId };
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const draft = useDraft(draftName);
  const [challenge] = useChallengeOperationMutation();
  const [authorise] = useAuthoriseOperationMutation();
  const [inDoubt, setInDoubt] = useState(false);
  const query = useGetOperationQuery(
    { params },
    { pollingInterval: inDoubt ? EAGER_POLL_MS : 0 },
  );
  const operation = query.data;
  const open = operation?.status === 'awaitingAuth';
  const closed = !!operation && !open;
  const authorised = !!operation?.authorisedAt;

  const authorisation = useAuthorisation({
    enabled: open,
    requestChallenge: method =>
      challenge({ params, body: { method } }).unwrap(),
    confirm(proof) {
      dispatch(unseenPayment()).save({ operationId, draftName });
      return authorise({ params, body: proof }).unwrap();
    },
    onAuthorised: () => setInDoubt(false),
    onUnknown: () => setInDoubt(true),
    onRefused({ code }) {
      if (code === 'operationExpired') draft.forgetKey();
      if (code === 'operationNotOpen') setInDoubt(true);
    },
  });

  // Only the payment's own status leads on, so a lost reply ends as a received one does.
  useEffect(() => {
    if (!closed) return;
    const outcome = {
      name: 'Outcome',
      params: { operationId, afterReview: true },
    };
    navigation.dispatch(state => {
      // Once it is authorised, Back must not find the form.
      const below = state.routes.slice(0, authorised ? 1 : -1);
      return CommonActions.reset({
        ...state,
        index: below.length,
        routes: [...below, { ...outcome, key: `Outcome-${operationId}` }],
      });
    });
  }, [closed, authorised, navigation, operationId]);

  const footer = operation && (
    <AuthorisationButtons
      authorisation={authorisation}
      label={t(
        `payments.review.${isTransfer(operation.kind) ? 'send' : 'pay'}`,
        {
          amount: format.money(totalCents(operation)),
        },
      )}
    />
  );

  return (
    <Screen title={t('payments.review.title')} footer={footer}>
      <QueryState query={query}>
        {data => <ReviewCard operation={data} />}
      </QueryState>
      <AuthorisationCard authorisation={authorisation} purpose="payment" />
    </Screen>
  );
};

export default ReviewScreen;
