import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../helper/useFormat';
import type { ScreenProps } from '../../../navigation/routes';
import AccountFact from '../../accounts/AccountFact';
import Amount from '../../components/Amount';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Notice from '../../components/Notice';
import ResultScreen from '../../components/ResultScreen';
import CancelOrderButton from './CancelOrderButton';
import OrderFigures from './OrderFigures';
import OrderTimeline from './OrderTimeline';
import { STATUS_LOOKS } from './statusLooks';
import { useOrder } from './useOrder';

const OrderScreen = ({ route, navigation }: ScreenProps<'Order'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const order = useOrder(route.params.order);
  const { status, side, reason, maxCents } = order;
  const open = status === 'submitted';
  const filled = status === 'filled';

  return (
    <ResultScreen
      status={STATUS_LOOKS[status].result}
      title={t(`investments.order.heading.${status}`)}
      subtitle={`${t(`investments.side.${side}`)} · ${order.name}`}
      footer={
        <>
          {open && !order.cancelRequestedAt && (
            <CancelOrderButton orderId={order.id} />
          )}
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <Card>
        <OrderTimeline order={order} />
        {open && !!order.cancelRequestedAt && (
          <Notice
            tone="warning"
            message={t('investments.order.cancelPending')}
          />
        )}
        {!open && !filled && (
          <Notice
            title={
              reason ? t(`investments.order.reasons.${reason}`) : undefined
            }
            message={t(`investments.order.untouched.${side}`)}
          />
        )}
        <Divider />
        <OrderFigures figures={order} final={filled} />
        <Divider />
        {open && maxCents !== null && (
          <FactRow label={t('investments.order.held')}>
            <Amount alwaysShown variant="label" cents={maxCents} />
          </FactRow>
        )}
        <AccountFact
          label={t(`investments.account.${order.side}`)}
          accountId={order.accountId}
        />
        {filled && (
          <FactRow
            label={t('investments.figures.settlement')}
            value={format.day(order.settlementDate)}
          />
        )}
        <FactRow label={t('common.reference')} value={order.reference} />
      </Card>
    </ResultScreen>
  );
};

export default OrderScreen;
