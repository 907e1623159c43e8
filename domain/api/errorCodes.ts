import { accountsErrors } from '../accounts/errors';
import { authErrors } from '../auth/errors';
import { collectionsErrors } from '../collections/errors';
import { contentErrors } from '../content/errors';
import { investmentsErrors } from '../investments/errors';
import { paymentsErrors } from '../payments/errors';
import { productsErrors } from '../products/errors';
import { proposalsErrors } from '../proposals/errors';
import { quickRepeatErrors } from '../quickRepeat/errors';
import { settingsErrors } from '../settings/errors';
import { signaturesErrors } from '../signatures/errors';
import { slipsErrors } from '../slips/errors';
import { taxesErrors } from '../taxes/errors';
import { topUpsErrors } from '../topUps/errors';
import { transfersErrors } from '../transfers/errors';
import { commonErrors } from './commonErrors';

/** Every code that a call or a field can be refused with, and its HTTP status. */
export const ERROR_STATUS = {
  ...commonErrors,
  ...accountsErrors,
  ...authErrors,
  ...collectionsErrors,
  ...contentErrors,
  ...investmentsErrors,
  ...paymentsErrors,
  ...productsErrors,
  ...proposalsErrors,
  ...quickRepeatErrors,
  ...settingsErrors,
  ...signaturesErrors,
  ...slipsErrors,
  ...taxesErrors,
  ...topUpsErrors,
  ...transfersErrors,
};

export type ErrorCode = keyof typeof ERROR_STATUS;

export const isErrorCode = (text: string): text is ErrorCode =>
  Object.hasOwn(ERROR_STATUS, text);
