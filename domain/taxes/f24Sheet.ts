import { F24_SECTIONS, type F24Row, type F24Section } from './f24Row';

export const F24_FORMS = ['ordinario', 'semplificato'] as const;
export type F24Form = (typeof F24_FORMS)[number];

interface Sheet {
  form: F24Form;
  rows: F24Row[];
}

const ORDINARY_ROWS: Record<F24Section, number> = {
  ER: 6,
  INPS: 4,
  RG: 4,
  EL: 4,
};
const SIMPLIFIED_ROWS = 10;

export const MAX_F24_ROWS = Object.values(ORDINARY_ROWS).reduce(
  (sum, rows) => sum + rows,
);

export const rowsOf = (rows: F24Row[], section: F24Section) =>
  rows.filter(row => row.section === section);

export const balanceCents = (rows: F24Row[]) =>
  rows.reduce((sum, row) => sum + row.debitCents - (row.creditCents ?? 0), 0);

export const hasCredits = (rows: F24Row[]) => rows.some(row => row.creditCents);

export const hasSection = (form: F24Form, section: F24Section) =>
  form === 'ordinario' || section !== 'INPS';

/** How many more rows of a section the paper form has room for; negative if it overflows. */
export const freeRows = ({ form, rows }: Sheet, section: F24Section) =>
  form === 'ordinario'
    ? ORDINARY_ROWS[section] - rowsOf(rows, section).length
    : SIMPLIFIED_ROWS - rows.length;

/** What stops a form whose rows are each in order from being paid. */
export function findSheetFault(sheet: Sheet) {
  const { form, rows } = sheet;
  if (rows.some(row => !hasSection(form, row.section)))
    return 'f24InpsNeedsOrdinary';
  if (F24_SECTIONS.some(section => freeRows(sheet, section) < 0))
    return 'f24TooManyRows';
  if (balanceCents(rows) <= 0) return 'f24TotalNotPositive';
  // Since 1 July 2024 any offset must go through the tax agency's own services.
  return hasCredits(rows) ? 'f24OffsetNotAllowed' : undefined;
}
