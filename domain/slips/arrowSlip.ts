import { line, oneOf, parsedBy } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { codeParser } from '../identifiers/codeParser';
import { parseIban } from '../identifiers/iban';
import { inGroupsOfFour } from '../text';
import { slipRules } from './notice';
import { MAX_REASON_LENGTH } from './postalSlip';

export const EXEMPTION_CODES = ['1', '3'] as const;

// The three check characters have no public algorithm, so they travel as printed.
const cin = () => parsedBy(codeParser(/^[A-Z\d]$/, 'oneCharacter'));

export const arrowSlipSchema = object({
  paymentCode: parsedBy(codeParser(/^[A-Z\d]{21}$/, 'arrowIdFormat')),
  iban: parsedBy(parseIban),
  payeeName: line(70),
  reason: line(MAX_REASON_LENGTH),
  amountCin: cin(),
  middleCin: cin(),
  overallCin: cin(),
  exemptionCode: oneOf(EXEMPTION_CODES),
});
export type ArrowSlip = InferType<typeof arrowSlipSchema>;

export const arrowSlip = slipRules<ArrowSlip>({
  title: { it: 'Bollettino Freccia', en: 'Arrow slip' },
  payloadSchema: arrowSlipSchema,
  printedCodes: slip => [
    ['IBAN', 'IBAN', inGroupsOfFour(slip.iban)],
    ['Identificativo', 'Payment ID', slip.paymentCode],
    [
      'CIN',
      'CINs',
      `${slip.amountCin} · ${slip.middleCin} · ${slip.overallCin}`,
    ],
    ['Codice esenzione', 'Exemption code', slip.exemptionCode],
  ],
  challengePayee: ({ payload }) => `${payload.payeeName} (${payload.iban})`,
  repeatable: ({ iban, payeeName, reason }) => ({ iban, payeeName, reason }),
});
