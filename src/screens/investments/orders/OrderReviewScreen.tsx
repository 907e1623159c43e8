import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MARGIN_PERCENT } from '../../../../domain/investments/estimate';
import type { Order } from '../../../../domain/investments/order';
import { useFormat } from '../../../helper/useFormat';
import { useDraft } from '../../../hooks/useDraft';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useAuthoriseOrderMutation,
  useChallengeOrderMutation,
} from '../../../store/api/investments';
import { space } from '../../../theme';
import AccountFact from '../../accounts/AccountFact';
import AuthorisationButtons from '../../auth/authorisation/AuthorisationButtons';
import AuthorisationCard from '../../auth/authorisation/AuthorisationCard';
import { useAuthorisation } from '../../auth/authorisation/useAuthorisation';
import Balance from '../../components/Balance';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import OrderFigures from './OrderFigures';
import { useOrder } from './useOrder';

const OrderReviewScreen = ({
  route,
  navigation,
}: ScreenProps<'OrderReview'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const draft = useDraft(route.params.draftName);
  const order = useOrder(route.params.order);
  const [challenge] = useChallengeOrderMutation();
  const [authorise] = useAuthoriseOrderMutation();
  const params = { id: order.id };
  const open = order.status === 'awaitingAuth';

  // Every try refreshes the order, which also tells how an unanswered one went.
  const authorisation = useAuthorisation<Order>({
    enabled: open,
    requestChallenge: method =>
      challenge({ params, body: { method } }).unwrap(),
    confirm: proof => authorise({ params, body: proof }).unwrap(),
    onAuthorised: submitted => navigation.setParams({ order: submitted }),
    onRefused({ code }) {
      if (code === 'orderExpired') draft.forgetKey();
    },
  });

  // The outcome takes the form's place, so that going back cannot repeat the order.
  const showOutcome = useEffectEvent(() => {
    if (order.submittedAt) draft.clear();
    navigation.pop(2);
    navigation.navigate('Order', { order });
  });
  useEffect(() => {
    if (!open) showOutcome();
  }, [open]);

  return (
    <Screen
      title={t('investments.review.title')}
      footer={
        <AuthorisationButtons
          authorisation={authorisation}
          label={t(`investments.review.confirm.${order.side}`)}
        />
      }
    >
      <Card gap={space.sm}>
        <View>
          <Text variant="caption" tone="muted" align="center">
            {t(`investments.review.heading.${order.side}`)}
          </Text>
          <Balance alwaysShown align="center" cents={order.totalCents} />
          <Text variant="strong" align="center">
            {order.name}
          </Text>
        </View>
        <Divider />
        <AccountFact
          label={t(`investments.account.${order.side}`)}
          accountId={order.accountId}
        />
        <OrderFigures figures={order} />
        <Divider />
        <Text variant="caption" tone="muted">
          {order.maxCents === null
            ? t('investments.review.saleTerms')
            : t('investments.review.margin', {
                max: format.money(order.maxCents),
                margin: MARGIN_PERCENT,
              })}
        </Text>
      </Card>
      <AuthorisationCard authorisation={authorisation} purpose="order" />
    </Screen>
  );
};

export default OrderReviewScreen;
