import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { romeDay } from '../../../../domain/calendar/days';
import { PAYEE_CHECK_NAMES } from '../../../../domain/checkout/payeeCheckNames';
import { KIND_RULES } from '../../../../domain/payments/kinds';
import {
  totalCents,
  type Operation,
} from '../../../../domain/payments/operation';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { space } from '../../../theme';
import AccountFact from '../../accounts/AccountFact';
import Badge from '../../components/Badge';
import Balance from '../../components/Balance';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import KindFacts from './KindFacts';

const ReviewCard = ({ operation }: { operation: Operation }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const { vopResult, executionDate } = operation;
  const matches = vopResult === 'match';

  return (
    <Card>
      <View style={styles.headline}>
        <Text variant="small" tone="muted" align="center">
          {KIND_RULES[operation.kind].title[language]}
        </Text>
        <Balance cents={operation.amountCents} align="center" alwaysShown />
        <Text variant="strong" align="center" style={styles.payee}>
          {operation.payee}
        </Text>
        {vopResult && (
          <Badge
            label={PAYEE_CHECK_NAMES[vopResult][language]}
            tone={matches ? 'positive' : 'warning'}
            icon={matches ? ShieldCheck : ShieldAlert}
          />
        )}
      </View>
      {!!operation.similarPaymentAt && (
        <Notice
          tone="warning"
          title={t('payments.review.duplicateTitle')}
          message={t('payments.review.duplicate', {
            amount: format.money(operation.amountCents),
            payee: operation.payee,
            moment: format.moment(operation.similarPaymentAt),
          })}
        />
      )}
      <Divider />
      <KindFacts operation={operation} />
      {executionDate > romeDay(new Date(operation.createdAt)) && (
        <FactRow
          label={t('payments.executionDate')}
          value={format.day(executionDate)}
        />
      )}
      <AccountFact
        label={t('accounts.fromAccount')}
        accountId={operation.accountId}
      />
      <FactRow
        label={t('common.fee')}
        value={format.money(operation.feeCents)}
      />
      <FactRow
        label={t('common.total')}
        value={format.money(totalCents(operation))}
      />
    </Card>
  );
};

export default ReviewCard;

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: space.xs },
  payee: { maxWidth: '100%' },
});
