import PayeeCheckScreen from './PayeeCheckScreen';
import PaymentLimitsScreen from './PaymentLimitsScreen';
import RaiseLimitsScreen from './RaiseLimitsScreen';
import TransferScreen from './TransferScreen';

export const transfersScreens = {
  Transfer: () => TransferScreen,
  PayeeCheck: () => PayeeCheckScreen,
  PaymentLimits: () => PaymentLimitsScreen,
  RaiseLimits: () => RaiseLimitsScreen,
};
