import { accountColour, type Account } from '../../../domain/accounts/account';
import { PALETTE } from '../../theme';
import Dot from '../components/Dot';

const AccountDot = ({ account }: { account: Account }) => (
  <Dot colour={PALETTE[accountColour(account)]} />
);

export default AccountDot;
