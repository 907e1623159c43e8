import AccountDetailScreen from './AccountDetailScreen';
import MonthsScreen from './months/MonthsScreen';
import MovementDetailScreen from './MovementDetailScreen';
import PersonaliseAccountsScreen from './personalise/PersonaliseAccountsScreen';
import ReceiveScreen from './receive/ReceiveScreen';

export const accountsScreens = {
  AccountDetail: () => AccountDetailScreen,
  MovementDetail: () => MovementDetailScreen,
  Months: () => MonthsScreen,
  Receive: () => ReceiveScreen,
  PersonaliseAccounts: () => PersonaliseAccountsScreen,
};
