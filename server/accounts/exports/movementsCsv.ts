import { stringify } from 'csv-stringify/sync';
import { Readable } from 'node:stream';
import { CATEGORY_NAMES } from '../../../domain/accounts/categories';
import type { Language } from '../../../domain/language';
import { centsToDecimal } from '../../../domain/money/formatMoney';
import type { Queries } from '../../database/database';
import { pageMovements } from '../pageMovements';
import type { ExportRequest } from './exportRequest';
import { WORDS } from './words';

const ROWS_PER_READ = 1000;

const COLUMNS = [
  'bookingDate',
  'valueDate',
  'counterparty',
  'description',
  'category',
  'amount',
] as const;

// Dates stay as 2027-01-31, the one form that no spreadsheet reads month first.
const NOTATIONS = {
  it: { delimiter: ';', decimal: ',' },
  en: { delimiter: ',', decimal: '.' },
};

/** Numbers are cents, and the only cells that may begin with a sign. */
function lines(
  rows: (string | number | null)[][],
  language: Language,
  bom = false,
) {
  const { delimiter, decimal } = NOTATIONS[language];
  return stringify(rows, {
    bom,
    delimiter,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: {
      number: cents => ({
        value: centsToDecimal(cents).replace('.', decimal),
        escape_formulas: false,
      }),
    },
  });
}

async function* chunks(
  db: Queries,
  { owned, filter, language }: ExportRequest,
) {
  yield lines([COLUMNS.map(column => WORDS[language][column])], language, true);
  let cursor: string | undefined;
  do {
    const page = await pageMovements(db, owned, {
      ...filter,
      status: 'booked',
      cursor,
      limit: ROWS_PER_READ,
    });
    const rows = page.items.map(movement => [
      movement.bookingDate,
      movement.valueDate,
      movement.counterparty,
      movement.description,
      CATEGORY_NAMES[movement.category][language],
      movement.amountCents,
    ]);
    yield lines(rows, language);
    cursor = page.nextCursor;
  } while (cursor);
}

/** Reads a page only when the last has been sent, and holds no connection meanwhile. */
export const movementsCsv = (db: Queries, request: ExportRequest) =>
  Readable.from(chunks(db, request), { objectMode: false });
