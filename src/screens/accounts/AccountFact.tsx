import FactRow from '../components/FactRow';
import { useAccount } from './useAccount';
import { useAccountName } from './useAccountName';

interface Props {
  label: string;
  accountId: string | undefined;
}

const AccountFact = ({ label, accountId }: Props) => {
  const nameOf = useAccountName();
  const account = useAccount(accountId);
  return account && <FactRow label={label} value={nameOf(account)} />;
};

export default AccountFact;
