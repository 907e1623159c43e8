import OutcomeScreen from './OutcomeScreen';
import PaymentsScreen from './PaymentsScreen';
import ReviewScreen from './ReviewScreen';

export const checkoutScreens = {
  Review: () => ReviewScreen,
  Outcome: () => OutcomeScreen,
  Payments: () => PaymentsScreen,
};
