import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Wallet from 'lucide-react-native/icons/wallet';
import {
  accountColour,
  shortIban,
  type Account,
} from '../../../../domain/accounts/account';
import { useListAccountsQuery } from '../../../store/api/accounts';
import { PALETTE } from '../../../theme';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import NoAccounts from '../NoAccounts';
import { useAccountName } from '../useAccountName';
import PersonaliseSheet from './PersonaliseSheet';

const ICONS = { current: Wallet, timeDeposit: PiggyBank };

const PersonaliseAccountsScreen = () => {
  const { t } = useTranslation();
  const nameOf = useAccountName();
  const query = useListAccountsQuery();
  const [editing, setEditing] = useState<Account>();

  return (
    <Screen title={t('accounts.personalise.title')}>
      <QueryState
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={<NoAccounts />}
      >
        {({ items }) => (
          <>
            <RowGroup>
              {items.map(account => (
                <ListRow
                  key={account.id}
                  chevron
                  title={nameOf(account)}
                  subtitle={shortIban(account.iban)}
                  leading={
                    <IconTile
                      icon={ICONS[account.type]}
                      colour={PALETTE[accountColour(account)]}
                    />
                  }
                  trailing={
                    account.hidden && (
                      <Badge
                        tone="neutral"
                        icon={EyeOff}
                        label={t('accounts.personalise.hidden')}
                      />
                    )
                  }
                  onPress={() => setEditing(account)}
                />
              ))}
            </RowGroup>
            <Notice message={t('accounts.personalise.intro')} />
          </>
        )}
      </QueryState>
      {editing && (
        <PersonaliseSheet
          account={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
};

export default PersonaliseAccountsScreen;
