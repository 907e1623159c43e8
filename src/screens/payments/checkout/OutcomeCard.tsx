import { useTranslation } from 'react-i18next';
import { explainEnding } from '../../../../domain/checkout/stage';
import type { Operation } from '../../../../domain/payments/operation';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import AccountFact from '../../accounts/AccountFact';
import { useAccount } from '../../accounts/useAccount';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Notice from '../../components/Notice';
import KindFacts from './KindFacts';
import OperationTimeline from './OperationTimeline';
import ReferenceFacts from './ReferenceFacts';
import { STAGE_TONES, stageNow } from './stageNow';

/** What has become of the money, wherever it has not simply been paid. */
function whereaboutsOf(operation: Operation) {
  const held = operation.funds === 'held';
  switch (stageNow(operation)) {
    case 'executed':
      return undefined;
    case 'scheduled':
      return held ? 'setAside' : 'dueLater';
    case 'pending':
      return held ? 'held' : 'released';
    case 'returned':
      return 'returned';
    default:
      return 'notCharged';
  }
}

interface Props {
  operation: Operation;
  /** An answer is still expected at any moment. */
  sending: boolean;
  /** For a customer who has not just read them on Review. */
  withFacts: boolean;
}

const OutcomeCard = ({ operation, sending, withFacts }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const account = useAccount(operation.accountId);
  const whereabouts = whereaboutsOf(operation);
  const day = format.day(operation.executionDate);

  return (
    <Card>
      {whereabouts && !sending && (
        <Notice
          tone={
            whereabouts === 'released'
              ? 'warning'
              : STAGE_TONES[stageNow(operation)]
          }
          title={t(`payments.money.${whereabouts}`, { day })}
          message={
            whereabouts === 'notCharged' || whereabouts === 'returned'
              ? (explainEnding(operation, language) ?? '')
              : t(`payments.next.${whereabouts}`)
          }
        />
      )}
      <OperationTimeline operation={operation} />
      <Divider />
      {withFacts && (
        <>
          <KindFacts operation={operation} />
          <AccountFact
            label={t('accounts.fromAccount')}
            accountId={operation.accountId}
          />
        </>
      )}
      <ReferenceFacts operation={operation} />
      {account && (
        <FactRow
          label={t('payments.availableBalance')}
          value={format.privateMoney(account.availableBalanceCents)}
        />
      )}
    </Card>
  );
};

export default OutcomeCard;
