import { useTranslation } from 'react-i18next';
import { romeDay } from '../../../../domain/calendar/days';
import { STAGE_NAMES } from '../../../../domain/checkout/stage';
import type { Operation } from '../../../../domain/payments/operation';
import type { TransferDetails } from '../../../../domain/transfers/transfer';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import Timeline, { type TimelineStep } from '../../components/Timeline';
import { KIND_LOOKS } from './kindLooks';
import { stageNow } from './stageNow';

const OperationTimeline = ({ operation }: { operation: Operation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { kind, vopResult, createdAt, authorisedAt, settledAt, returnedAt } =
    operation;
  const stage = stageNow(operation);

  const when = (moment: string) =>
    romeDay(new Date(moment)) === romeDay(new Date())
      ? format.time(moment, { seconds: true })
      : `${format.day(moment, 'short')}, ${format.time(moment)}`;
  const happened = (
    label: string,
    moment: string | null,
    state: TimelineStep['state'] = 'done',
  ) => (moment ? [{ label, state, detail: when(moment) }] : []);

  function ending(): TimelineStep[] {
    // A standard transfer is executed when it leaves, which is before it is credited.
    const deed = kind === 'transfer' ? 'sentToBank' : KIND_LOOKS[kind].noun;
    const label = t(`payments.steps.${deed}`);
    switch (stage) {
      case 'scheduled':
        return [
          {
            label,
            state: 'todo',
            detail: format.relativeDay(operation.executionDate),
          },
        ];
      case 'pending':
        return [{ label: t('payments.steps.waiting'), state: 'current' }];
      case 'cancelled':
      case 'rejected':
        return happened(STAGE_NAMES[stage][language], settledAt, 'failed');
      default:
        return happened(label, settledAt);
    }
  }

  const { verifiedAt } = operation.details as Partial<TransferDetails>;
  const check = vopResult === 'match' ? 'verified' : 'warningAccepted';
  return (
    <Timeline
      steps={[
        ...happened(
          t(`payments.steps.${vopResult ? check : 'prepared'}`),
          verifiedAt ?? createdAt,
        ),
        ...happened(t('payments.steps.authorised'), authorisedAt),
        ...ending(),
        ...happened(t('payments.steps.returned'), returnedAt, 'failed'),
      ]}
    />
  );
};

export default OperationTimeline;
