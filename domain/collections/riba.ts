import { cents, day, id, oneOf } from '../api/schemas';
import { boolean, object, string, type InferType } from '../api/yup';
import { numericDay } from '../calendar/numericDay';
import type { Language } from '../language';
import { CREDITOR_REASONS } from '../payments/creditorReasons';
import type { KindRules } from '../payments/kindRules';
import { presentFacts } from '../payments/presentFacts';

export const ribaBillSchema = object({
  id: id(),
  /** Where the notice was sent. The customer may pay from another account. */
  accountId: id(),
  number: string().required(),
  creditor: string().required(),
  creditorTaxCode: string().required(),
  description: string().required(),
  amountCents: cents(),
  dueDate: day(),
  status: oneOf(['due', 'paid', 'refused', 'expired']),
  operationId: id().nullable(),
  /** Paid, but not yet confirmed by the creditor's bank. If that refuses, it is due again. */
  unconfirmed: boolean().required(),
});
export type RibaBill = InferType<typeof ribaBillSchema>;

export interface RibaPayload {
  billId: string;
}

export type RibaDetails = Pick<
  RibaBill,
  'number' | 'creditor' | 'creditorTaxCode' | 'description' | 'dueDate'
>;

export const billFacts = (bill: RibaDetails, language: Language) =>
  presentFacts(language, [
    ['Causale', 'Reason', bill.description],
    ['Numero RiBa', 'RiBa number', bill.number],
    ['Codice fiscale creditore', 'Creditor’s tax code', bill.creditorTaxCode],
    ['Scadenza', 'Due date', numericDay(bill.dueDate)],
  ]);

export const riba: KindRules<RibaPayload, RibaDetails> = {
  title: { it: 'RiBa', en: 'RiBa bill' },
  category: 'bills',
  payloadSchema: object({ billId: id() }),
  summarise: ({ details }) => ({
    payee: details.creditor,
    description: details.description,
  }),
  facts: ({ details }, language) => billFacts(details, language),
  reasons: CREDITOR_REASONS,
};
