import Info from 'lucide-react-native/icons/info';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shortIban, type Account } from '../../../domain/accounts/account';
import { useAppNavigation } from '../../navigation/routes';
import { radius, space, useTheme } from '../../theme';
import AccountDot from '../accounts/AccountDot';
import BalancesSheet from '../accounts/BalancesSheet';
import { useAccountName } from '../accounts/useAccountName';
import Amount from '../components/Amount';
import Balance from '../components/Balance';
import Card from '../components/Card';
import Divider from '../components/Divider';
import Row from '../components/Row';
import Skeleton from '../components/Skeleton';
import Text from '../components/Text';
import Touchable from '../components/Touchable';

export const AccountCardSkeleton = () => (
  <Card gap={space.lg}>
    <Skeleton width="40%" height={20} />
    <Skeleton width="30%" />
    <Skeleton width="60%" height={36} />
    <Skeleton height={22} />
  </Card>
);

const AccountCard = ({
  account,
  width,
}: {
  account: Account;
  width: number;
}) => {
  const { t } = useTranslation();
  const { colours, largeText } = useTheme();
  const navigation = useAppNavigation();
  const nameOf = useAccountName();
  const [explaining, setExplaining] = useState(false);
  const number = (
    <Text variant="caption" tone="muted">
      {shortIban(account.iban)}
    </Text>
  );

  return (
    <Card padded={false} gap={0} style={{ width }}>
      <Touchable
        onPress={() =>
          navigation.navigate('AccountDetail', { accountId: account.id })
        }
        style={styles.available}
      >
        <Row>
          <AccountDot account={account} />
          <Text variant="strong" style={styles.name}>
            {nameOf(account)}
          </Text>
          {!largeText && number}
        </Row>
        {largeText && number}
        <Text variant="caption" tone="muted" style={styles.label}>
          {t('accounts.availableBalance')}
        </Text>
        <Balance cents={account.availableBalanceCents} />
      </Touchable>
      <Divider inset={space.lg} />
      <Touchable onPress={() => setExplaining(true)} style={styles.accounting}>
        <Row gap={6} style={styles.shrinking}>
          <Text variant="small" tone="muted" style={styles.shrinking}>
            {t('accounts.accountingBalance')}
          </Text>
          <Info size={15} color={colours.muted} />
        </Row>
        <Amount cents={account.accountingBalanceCents} />
      </Touchable>
      <BalancesSheet
        account={account}
        visible={explaining}
        onClose={() => setExplaining(false)}
      />
    </Card>
  );
};

export default memo(AccountCard);

const styles = StyleSheet.create({
  available: {
    flexGrow: 1,
    padding: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.card,
  },
  name: { flex: 1 },
  label: { marginTop: 14 },
  shrinking: { flexShrink: 1 },
  accounting: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 13,
    borderRadius: radius.card,
  },
});
