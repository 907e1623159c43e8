import { parsedBy } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { inGroupsOfFour } from '../text';
import { slipRules } from './notice';
import {
  isCreditorTaxCode,
  parseBillCode,
  parseCreditorCode,
  parseNoticeNumber,
} from './slipCodes';

export const cbillSchema = object({
  creditorCode: parsedBy(parseCreditorCode),
  code: parsedBy(parseBillCode).when('creditorCode', {
    is: isCreditorTaxCode,
    then: () => parsedBy(parseNoticeNumber),
  }),
});

export const cbill = slipRules<InferType<typeof cbillSchema>>({
  title: { it: 'Avviso pagoPA o CBILL', en: 'pagoPA or CBILL notice' },
  payloadSchema: cbillSchema,
  printedCodes: ({ creditorCode, code }) => [
    ['Codice avviso', 'Notice code', inGroupsOfFour(code)],
    isCreditorTaxCode(creditorCode)
      ? ['Codice fiscale ente', 'Creditor’s tax code', creditorCode]
      : ['Codice CBILL', 'CBILL code', creditorCode],
  ],
});
