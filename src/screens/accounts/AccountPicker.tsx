import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shortIban, type Account } from '../../../domain/accounts/account';
import { makeStyles, space, useTheme } from '../../theme';
import Amount from '../components/Amount';
import Card from '../components/Card';
import OptionSheet from '../components/OptionSheet';
import Text from '../components/Text';
import AccountDot from './AccountDot';
import { useAccountName } from './useAccountName';

interface Props {
  accounts: readonly Account[];
  value: string | undefined;
  onChange(accountId: string): void;
  label?: string;
  /** For a screen that is held out to other people. */
  withoutBalances?: boolean;
}

const AccountPicker = ({
  accounts,
  value,
  onChange,
  label,
  withoutBalances,
}: Props) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const nameOf = useAccountName();
  const [open, setOpen] = useState(false);
  const title = label ?? t('accounts.fromAccount');
  const chosen = accounts.find(account => account.id === value);
  const hasChoice = accounts.some(account => account !== chosen);
  const balanceOf = (account: Account) =>
    !withoutBalances && <Amount cents={account.availableBalanceCents} />;

  return (
    <>
      <Card
        onPress={hasChoice ? () => setOpen(true) : undefined}
        style={styles.card}
      >
        {chosen && <AccountDot account={chosen} />}
        <View style={styles.summary}>
          <View style={styles.name}>
            <Text variant="caption" tone="muted">
              {title}
            </Text>
            <Text variant="strong">
              {chosen ? nameOf(chosen) : t('common.choose')}
            </Text>
          </View>
          {chosen && balanceOf(chosen)}
        </View>
        {hasChoice && <ChevronDown size={18} color={colours.muted} />}
      </Card>
      <OptionSheet
        visible={open}
        title={title}
        options={accounts.map(account => ({
          value: account.id,
          label: nameOf(account),
          detail: shortIban(account.iban),
          leading: <AccountDot account={account} />,
          trailing: balanceOf(account),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

export default AccountPicker;

const useStyles = makeStyles(({ largeText }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
  },
  summary: {
    flex: 1,
    flexDirection: largeText ? 'column' : 'row',
    alignItems: largeText ? 'stretch' : 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
}));
