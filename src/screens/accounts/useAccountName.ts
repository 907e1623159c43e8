import { accountName, type Account } from '../../../domain/accounts/account';
import { useLanguage } from '../../i18n/useLanguage';

export function useAccountName() {
  const language = useLanguage();
  return (account: Pick<Account, 'customName' | 'type'>) =>
    accountName(account, language);
}
