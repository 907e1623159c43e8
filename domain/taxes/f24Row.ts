import { cents, oneOf, parsedBy } from '../api/schemas';
import {
  array,
  object,
  string,
  type InferType,
  type AnySchema,
} from '../api/yup';
import type { Bilingual } from '../language';
import type { Parsed } from '../parsed';
import * as columns from './f24Columns';

export const F24_SECTIONS = ['ER', 'INPS', 'RG', 'EL'] as const;
export type F24Section = (typeof F24_SECTIONS)[number];

export const SECTION_NAMES: Record<F24Section, Bilingual> = {
  ER: { it: 'Erario', en: 'Erario (State)' },
  INPS: { it: 'INPS', en: 'INPS' },
  RG: { it: 'Regioni', en: 'Regions' },
  EL: { it: 'IMU e tributi locali', en: 'IMU and local taxes' },
};

export const IMU_TICKS = ['advance', 'balance', 'amended', 'changed'] as const;
export type ImuTick = (typeof IMU_TICKS)[number];

export const TICK_NAMES: Record<ImuTick, Bilingual> = {
  advance: { it: 'Acconto', en: 'Advance' },
  balance: { it: 'Saldo', en: 'Balance' },
  amended: { it: 'Ravvedimento', en: 'Late (ravvedimento)' },
  changed: { it: 'Immobili variati', en: 'Property changed' },
};

/** A box of the form that may be left empty. */
export const optionalBox = (parse: (typed: string) => Parsed<string>) =>
  parsedBy(parse).trim().notRequired().nonNullable().default('');

const EMPTY_BOX = string()
  .transform(() => '')
  .default('');

/** A column that only some sections have. In the others it is empty. */
const column = (bySection: Partial<Record<F24Section, AnySchema>>) =>
  EMPTY_BOX.when('section', ([section], empty) =>
    F24_SECTIONS.includes(section)
      ? (bySection[section as F24Section] ?? empty)
      : empty,
  );

const inTaxSections = (box: AnySchema) => ({ ER: box, RG: box, EL: box });

/** All of a row but its amounts, which a form holds as text and the API as cents. */
export const f24ColumnsSchema = object({
  section: oneOf(F24_SECTIONS),
  /** The tax code or, for INPS, the reason for the contribution. */
  code: column({
    ...inTaxSections(parsedBy(columns.parseTributeCode)),
    INPS: parsedBy(columns.parseContributionCode),
  }),
  /** Who is paid: an INPS office, a region or a municipality. */
  entity: column({
    INPS: parsedBy(columns.parseInpsOffice),
    RG: parsedBy(columns.parseRegion),
    EL: parsedBy(columns.parseLocalBody),
  }),
  instalment: column(inTaxSections(optionalBox(columns.parseInstalment))),
  year: column(inTaxSections(parsedBy(columns.parseYear))),
  registration: column({ INPS: parsedBy(columns.parseRegistration) }),
  firstMonth: column({ INPS: parsedBy(columns.parseMonth) }),
  lastMonth: EMPTY_BOX.when(
    ['section', 'firstMonth'],
    ([section, first], empty) =>
      section === 'INPS'
        ? optionalBox(typed => columns.parseLastMonth(typed, String(first)))
        : empty,
  ),
  properties: column({ EL: optionalBox(columns.parseProperties) }),
  ticks: array(oneOf(IMU_TICKS)).max(IMU_TICKS.length).default([]),
});

const rowCents = () => cents().min(0, 'amountNotPositive');

export function findAmountsFault(debitCents: number, creditCents = 0) {
  if (debitCents > 0 && creditCents > 0) return 'f24DebitAndCredit';
  return debitCents + creditCents === 0 ? 'required' : undefined;
}

export const f24RowSchema = f24ColumnsSchema.shape({
  debitCents: rowCents().test('oneAmount', (debitCents, context) => {
    const message = findAmountsFault(debitCents, context.parent.creditCents);
    return !message || context.createError({ message });
  }),
  creditCents: rowCents().optional(),
  /** The IMU deduction, which the debit already allows for. */
  deductionCents: rowCents().optional(),
});
export type F24Row = InferType<typeof f24RowSchema>;
