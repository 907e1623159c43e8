import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { accountColour } from '../../../../domain/accounts/account';
import { inGroupsOfFour } from '../../../../domain/text';
import { useCustomer } from '../../../hooks/useCustomer';
import { useListRecentPayeesQuery } from '../../../store/api/transfers';
import { PALETTE, space } from '../../../theme';
import { useAccountName } from '../../accounts/useAccountName';
import { usePayableAccounts } from '../../accounts/usePayableAccounts';
import IconTile from '../../components/IconTile';
import ListRow, { ROW_INSET } from '../../components/ListRow';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';

export interface Payee {
  name: string;
  iban: string;
}

interface Props {
  visible: boolean;
  payingAccountId?: string;
  onChoose(payee: Payee): void;
  onClose(): void;
}

const PayeeSheet = ({ payingAccountId, onChoose, ...sheet }: Props) => {
  const { t } = useTranslation();
  const { fullName } = useCustomer();
  const nameOf = useAccountName();
  const accounts = usePayableAccounts();
  const query = useListRecentPayeesQuery();
  const otherAccounts = accounts.filter(({ id }) => id !== payingAccountId);
  const recent = (query.data?.items ?? []).filter(
    payee => !accounts.some(({ iban }) => iban === payee.iban),
  );

  return (
    <Sheet title={t('transfers.payees.title')} {...sheet}>
      {otherAccounts.length > 0 && (
        <Section title={t('transfers.payees.ownAccounts')}>
          <View style={styles.rows}>
            {otherAccounts.map(account => (
              <ListRow
                key={account.id}
                leading={
                  <IconTile
                    icon={Wallet}
                    colour={PALETTE[accountColour(account)]}
                  />
                }
                title={nameOf(account)}
                subtitle={inGroupsOfFour(account.iban)}
                onPress={() => onChoose({ name: fullName, iban: account.iban })}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title={t('transfers.payees.recent')}>
        <QueryState
          query={query}
          isEmpty={() => recent.length === 0}
          empty={<Text tone="muted">{t('transfers.payees.none')}</Text>}
        >
          {() => (
            <View style={styles.rows}>
              {recent.map(payee => (
                <ListRow
                  key={payee.iban}
                  icon={UserRound}
                  iconTone="soft"
                  title={payee.name}
                  subtitle={inGroupsOfFour(payee.iban)}
                  onPress={() => onChoose(payee)}
                />
              ))}
            </View>
          )}
        </QueryState>
      </Section>
    </Sheet>
  );
};

export default PayeeSheet;

const styles = StyleSheet.create({
  rows: { marginHorizontal: -ROW_INSET, marginVertical: -space.sm },
});
