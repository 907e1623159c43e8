import type { AccountsParams } from '../screens/accounts/params';
import type { ContentParams } from '../screens/content/params';
import type { InvestmentsParams } from '../screens/investments/params';
import type { CheckoutParams } from '../screens/payments/checkout/params';
import type { CollectionsParams } from '../screens/payments/collections/params';
import type { QuickRepeatParams } from '../screens/payments/quickRepeat/params';
import type { SlipsParams } from '../screens/payments/slips/params';
import type { TaxesParams } from '../screens/payments/taxes/params';
import type { TopUpsParams } from '../screens/payments/topUps/params';
import type { TransfersParams } from '../screens/payments/transfers/params';
import type { ProposalsParams } from '../screens/proposals/params';
import type { SettingsParams } from '../screens/settings/params';
import type { ShopParams } from '../screens/shop/params';

export type AreaParams = AccountsParams &
  CheckoutParams &
  TransfersParams &
  TopUpsParams &
  QuickRepeatParams &
  SlipsParams &
  TaxesParams &
  CollectionsParams &
  InvestmentsParams &
  ProposalsParams &
  ShopParams &
  ContentParams &
  SettingsParams;
