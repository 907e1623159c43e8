import { line, parsedBy } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { DAY_MS } from '../calendar/days';
import { inGroupsOfFour } from '../text';
import { slipRules } from './notice';
import {
  parsePostalAccount,
  parsePostalCode,
  printedPostalAccount,
} from './slipCodes';

export const MAX_REASON_LENGTH = 110;

const postalAccount = parsedBy(parsePostalAccount);

export const blankSlipSchema = object({
  postalAccount,
  payeeName: line(70),
  reason: line(MAX_REASON_LENGTH),
});

export const premarkedSlipSchema = object({
  postalAccount,
  code: parsedBy(parsePostalCode),
});

type PremarkedSlip = InferType<typeof premarkedSlipSchema>;
export type PostalSlip = InferType<typeof blankSlipSchema> | PremarkedSlip;

export const isPremarked = (slip: object): slip is PremarkedSlip =>
  'code' in slip;

export const postalSlip = slipRules<PostalSlip>({
  title: { it: 'Bollettino postale', en: 'Postal slip' },
  payloadSchema: {
    validateSync: (slip, options) =>
      (isPremarked(slip) ? premarkedSlipSchema : blankSlipSchema).validateSync(
        slip,
        options,
      ),
    describe: () => blankSlipSchema.describe(),
  },
  printedCodes: slip => [
    [
      'Conto postale',
      'Postal account',
      printedPostalAccount(slip.postalAccount),
    ],
    [
      'Codice bollettino',
      'Slip code',
      isPremarked(slip) ? inGroupsOfFour(slip.code) : null,
    ],
  ],
  // The money follows the account, whatever name was typed beside it.
  challengePayee: ({ payload, details }) =>
    `${details.payee} (c/c ${printedPostalAccount(payload.postalAccount)})`,
  destination: slip => `postal:${slip.postalAccount}`,
  duplicateWindowMs: DAY_MS,
  repeatable: slip => (isPremarked(slip) ? undefined : slip),
});
