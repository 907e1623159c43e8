import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import AccountPicker from '../AccountPicker';
import { useAccounts } from '../useAccounts';
import { usePayableAccounts } from '../usePayableAccounts';
import ReceiveRequest from './ReceiveRequest';

const ReceiveScreen = ({ route, navigation }: ScreenProps<'Receive'>) => {
  const { t } = useTranslation();
  const { query, accounts } = useAccounts();
  const choices = usePayableAccounts();
  const data = accounts.find(({ id }) => id === route.params.accountId);

  return (
    <Screen title={t('accounts.receive.title')}>
      <QueryState query={{ ...query, data }}>
        {account => (
          <>
            {choices.length > 1 && (
              <AccountPicker
                withoutBalances
                label={t('accounts.receive.toAccount')}
                accounts={choices}
                value={account.id}
                onChange={accountId => navigation.setParams({ accountId })}
              />
            )}
            <ReceiveRequest iban={account.iban} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ReceiveScreen;
