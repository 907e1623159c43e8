import { line, oneOf, parsedBy } from '../api/schemas';
import { array, object, type InferType } from '../api/yup';
import { DAY_MS } from '../calendar/days';
import { codeParser } from '../identifiers/codeParser';
import { parseTaxCode } from '../identifiers/taxCode';
import { formatMoney } from '../money/formatMoney';
import type { KindRules } from '../payments/kindRules';
import { presentFacts } from '../payments/presentFacts';
import { describeF24Row } from './describeF24Row';
import { f24RowSchema, optionalBox, SECTION_NAMES } from './f24Row';
import { F24_FORMS, MAX_F24_ROWS } from './f24Sheet';
import { tributeMeaning } from './tributeHints';

const parseRole = codeParser(/^[A-Z\d]{2}$/, 'f24Role');

export const f24Schema = object({
  form: oneOf(F24_FORMS),
  taxpayerCode: parsedBy(parseTaxCode),
  taxpayerName: line(140),
  /** An heir, a guardian or a co-debtor, with the code of that role. */
  secondTaxCode: optionalBox(parseTaxCode),
  roleCode: optionalBox(parseRole).when('secondTaxCode', {
    is: Boolean,
    then: () => parsedBy(parseRole),
  }),
  officeCode: optionalBox(codeParser(/^[A-Z\d]{3}$/, 'f24Office')),
  actCode: optionalBox(codeParser(/^\d{11}$/, 'f24Act')),
  operationCode: optionalBox(codeParser(/^[A-Z\d]{1,18}$/, 'f24OperationCode')),
  rows: array(f24RowSchema)
    // yup checks every row it is given, and one too many is enough to refuse.
    .transform((rows: unknown) =>
      Array.isArray(rows) ? rows.slice(0, MAX_F24_ROWS + 1) : rows,
    )
    .required()
    .max(MAX_F24_ROWS, 'f24TooManyRows'),
});
export type F24 = InferType<typeof f24Schema>;

export const f24: KindRules<F24> = {
  title: { it: 'Modello F24', en: 'F24 tax form' },
  category: 'taxes',
  payloadSchema: f24Schema,
  schedulable: true,
  summarise({ payload: { rows } }, language) {
    const codes = [...new Set(rows.map(row => row.code))];
    const meaning =
      codes.length === 1 && rows[0] && tributeMeaning(rows[0], language);
    return {
      payee: 'Agenzia delle Entrate',
      description: `F24 · ${meaning || codes.join(', ')}`,
    };
  },
  facts: ({ payload }, language) => [
    ...presentFacts(language, [
      ['Contribuente', 'Taxpayer', payload.taxpayerName],
      ['Codice fiscale', 'Tax code', payload.taxpayerCode],
      ['Coobbligato', 'Co-debtor', payload.secondTaxCode],
      ['Codice identificativo', 'Role code', payload.roleCode],
      ['Codice ufficio', 'Office code', payload.officeCode],
      ['Codice atto', 'Act code', payload.actCode],
      ['Identificativo operazione', 'Operation ID', payload.operationCode],
    ]),
    ...payload.rows.map(row => ({
      label: `${SECTION_NAMES[row.section][language]} · ${row.code}\n${describeF24Row(row, language)}`,
      value: formatMoney(row.debitCents, language),
    })),
  ],
  destination: ({ taxpayerCode }) => `f24:${taxpayerCode}`,
  duplicateWindowMs: DAY_MS,
  reasons: {
    unknownTribute: {
      it: 'L’Agenzia delle Entrate non riconosce uno dei codici tributo. Controlla le righe e riprova.',
      en: 'The tax agency does not recognise one of the tax codes. Check the rows and try again.',
    },
    other: {
      it: 'L’Agenzia delle Entrate ha scartato il modello. Controlla i dati e riprova prima della scadenza.',
      en: 'The tax agency turned the form down. Check it and try again before the deadline.',
    },
  },
};
