import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/investments/order';
import { useFormat } from '../../../helper/useFormat';
import Timeline, { type TimelineStep } from '../../components/Timeline';

const OrderTimeline = ({ order }: { order: Order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, submittedAt, cancelRequestedAt, endedAt } = order;

  const step = (
    label: string,
    at: string | null,
    state: TimelineStep['state'] = 'done',
  ) => (at ? [{ label, state, detail: format.moment(at) }] : []);

  const steps: TimelineStep[] = [
    ...step(t('investments.order.authorised'), submittedAt),
    ...step(t('investments.order.cancelRequested'), cancelRequestedAt),
    ...step(
      t(`investments.status.${status}`),
      endedAt,
      status === 'rejected' ? 'failed' : 'done',
    ),
  ];
  if (!endedAt)
    steps.push({ label: t('investments.order.waiting'), state: 'current' });

  return <Timeline steps={steps} />;
};

export default OrderTimeline;
