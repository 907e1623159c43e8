import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Account } from '../../../../domain/accounts/account';
import {
  projectBalances,
  type UpcomingPayment,
} from '../../../../domain/collections/comingUp';
import { space } from '../../../theme';
import AccountDot from '../../accounts/AccountDot';
import { useAccountName } from '../../accounts/useAccountName';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import Text from '../../components/Text';
import UpcomingRow from './UpcomingRow';

interface Props {
  upcoming: UpcomingPayment[];
  accounts: Account[];
}

/** The payments to come, and what they would leave on each account. */
const Projection = ({ upcoming, accounts }: Props) => {
  const { t } = useTranslation();
  const accountName = useAccountName();
  const { payments, remaining } = projectBalances(upcoming, accounts);
  const uncovered = payments.find(payment => !payment.covered);

  return (
    <>
      {[...remaining].map(([account, cents]) => (
        <Card key={account.id}>
          <Row gap={space.sm}>
            <AccountDot account={account} />
            <Text variant="strong" style={styles.name}>
              {accountName(account)}
            </Text>
          </Row>
          <FactRow label={t('collections.comingUp.availableNow')}>
            <Amount cents={account.availableBalanceCents} variant="label" />
          </FactRow>
          <Divider />
          <FactRow label={t('collections.comingUp.wouldRemain')} strong>
            <Amount
              cents={cents}
              variant="title"
              tone={cents < 0 ? 'warning' : 'text'}
            />
          </FactRow>
        </Card>
      ))}
      {uncovered && (
        <Notice
          tone="warning"
          message={t('collections.comingUp.short', { payee: uncovered.payee })}
        />
      )}
      <Section title={t('collections.comingUp.next')}>
        <RowGroup>
          {payments.map(payment => (
            <UpcomingRow
              key={payment.id}
              payment={payment}
              accountName={
                remaining.size > 1 ? accountName(payment.account) : undefined
              }
            />
          ))}
        </RowGroup>
        <Text variant="caption" tone="muted">
          {t('collections.comingUp.assumes')}
        </Text>
      </Section>
    </>
  );
};

export default Projection;

const styles = StyleSheet.create({ name: { flex: 1 } });
