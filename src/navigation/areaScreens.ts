import { accountsScreens } from '../screens/accounts/screens';
import { contentScreens } from '../screens/content/screens';
import { investmentsScreens } from '../screens/investments/screens';
import { checkoutScreens } from '../screens/payments/checkout/screens';
import { collectionsScreens } from '../screens/payments/collections/screens';
import { quickRepeatScreens } from '../screens/payments/quickRepeat/screens';
import { slipsScreens } from '../screens/payments/slips/screens';
import { taxesScreens } from '../screens/payments/taxes/screens';
import { topUpsScreens } from '../screens/payments/topUps/screens';
import { transfersScreens } from '../screens/payments/transfers/screens';
import { proposalsScreens } from '../screens/proposals/screens';
import { settingsScreens } from '../screens/settings/screens';
import { shopScreens } from '../screens/shop/screens';

/** Each entry loads a screen's code, which therefore does not run at start. */
export const areaScreens = {
  ...accountsScreens,
  ...checkoutScreens,
  ...transfersScreens,
  ...topUpsScreens,
  ...quickRepeatScreens,
  ...slipsScreens,
  ...taxesScreens,
  ...collectionsScreens,
  ...investmentsScreens,
  ...proposalsScreens,
  ...shopScreens,
  ...contentScreens,
  ...settingsScreens,
};
