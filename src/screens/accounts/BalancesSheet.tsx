import { useTranslation } from 'react-i18next';
import { spendableCents, type Account } from '../../../domain/accounts/account';
import { useAppNavigation } from '../../navigation/routes';
import Amount from '../components/Amount';
import Button from '../components/Button';
import Card from '../components/Card';
import FactRow from '../components/FactRow';
import Sheet from '../components/Sheet';
import Text from '../components/Text';

interface Props {
  account: Account;
  visible: boolean;
  onClose(): void;
}

/** Works the available balance out from the accounting one. */
const BalancesSheet = ({ account, ...sheet }: Props) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const heldCents =
    account.accountingBalanceCents - account.availableBalanceCents;

  const showPending = () => {
    sheet.onClose();
    navigation.push('AccountDetail', {
      accountId: account.id,
      filter: { status: 'pending' },
    });
  };

  return (
    <Sheet title={t('accounts.balances.title')} {...sheet}>
      <Card tone="tint">
        <FactRow label={t('accounts.accountingBalance')}>
          <Amount cents={account.accountingBalanceCents} />
        </FactRow>
        <FactRow label={t('accounts.balances.held')}>
          <Amount cents={-heldCents} />
        </FactRow>
        <FactRow strong label={t('accounts.availableBalance')}>
          <Amount variant="heading" cents={account.availableBalanceCents} />
        </FactRow>
      </Card>
      {account.overdraftCents > 0 && (
        <Card tone="tint">
          <FactRow label={t('accounts.balances.overdraft')}>
            <Amount cents={account.overdraftCents} />
          </FactRow>
          <FactRow strong label={t('accounts.balances.spendable')}>
            <Amount
              variant="heading"
              cents={Math.max(spendableCents(account), 0)}
            />
          </FactRow>
        </Card>
      )}
      <Text variant="small" tone="muted">
        {t(heldCents ? 'accounts.balances.differ' : 'accounts.balances.same')}
      </Text>
      {heldCents > 0 && (
        <Button
          variant="outlined"
          label={t('accounts.balances.showPending')}
          onPress={showPending}
        />
      )}
    </Sheet>
  );
};

export default BalancesSheet;
