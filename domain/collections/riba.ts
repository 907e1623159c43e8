import { cents, day, id, oneOf } from '../api/schemas';
import { boolean, object, string, type InferType } from '../api/yup';
import { numericDay } from '../calendar/numericDay';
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

export const riba: KindRules<RibaPayload, RibaDetails> = {
  title: { it: 'RiBa', en: 'RiBa bill' },
  category: 'bills',
  payloadSchema: object({ billId: id() }),
  summarise: ({ details }) => ({
    payee: details.creditor,
    description: details.description,
  }),
  facts: ({ details }, language) =>
    presentFacts(language, [
      ['Causale', 'Reason', details.description],
      ['Numero RiBa', 'RiBa number', details.number],
      [
        'Codice fiscale creditore',
        'Creditor’s tax code',
        details.creditorTaxCode,
      ],
      ['Scadenza', 'Due date', numericDay(details.dueDate)],
    ]),
  reasons: CREDITOR_REASONS,
};
