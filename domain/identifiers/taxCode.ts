import { accept, refuse, type Parsed } from '../parsed';
import { passesLuhn } from './checkDigits';
import { checkLetter } from './checkLetter';
import { pastedCode } from './pastedCode';

export type TaxCodeFault =
  'required' | 'taxCodeLength' | 'taxCodeFormat' | 'taxCodeChecksum';

const MONTH_LETTERS = 'ABCDEHLMPRST';
// Omocodia: any digit may stand as one of these letters, to tell namesakes apart.
const DIGIT_LETTERS = 'LMNPQRSTUV';
const DIGIT = `[\\d${DIGIT_LETTERS}]`;
const PERSON = new RegExp(
  `^[A-Z]{6}${DIGIT}{2}[${MONTH_LETTERS}]${DIGIT}{2}[A-Z]${DIGIT}{3}[A-Z]$`,
);
const ORGANISATION = /^(?!0{7})\d{7}(?!000)(?:0\d\d|100|12[01]|888|999)\d$/;
// A person's code can itself begin with CF or PI.
const LABEL =
  /^(?:COD(?:ICE)?FISC(?:ALE)?|PARTITAIVA|(?:CF|PIVA|PI)(?=:|(?:IT)?\d{11}$|.{16}$))/;

const readNumber = (text: string) =>
  Number(
    text.replace(/[A-Z]/g, letter => String(DIGIT_LETTERS.indexOf(letter))),
  );

function birthDateExists(code: string) {
  const year = 2000 + readNumber(code.slice(6, 8));
  const month = MONTH_LETTERS.indexOf(code.charAt(8));
  const dayAndSex = readNumber(code.slice(9, 11));
  const day = dayAndSex > 40 ? dayAndSex - 40 : dayAndSex;
  return new Date(Date.UTC(year, month, day)).getUTCMonth() === month;
}

/** Reads a person's codice fiscale, or an organisation's eleven digits. */
export function parseTaxCode(typed: string): Parsed<string, TaxCodeFault> {
  const code = pastedCode(typed, LABEL).replace(/^IT(?=\d{11}$)/, '');
  if (code === '') return refuse('required');
  if (code.length === 11) {
    if (!ORGANISATION.test(code)) return refuse('taxCodeFormat');
    return passesLuhn(code) ? accept(code) : refuse('taxCodeChecksum');
  }
  if (code.length !== 16) return refuse('taxCodeLength');
  if (!PERSON.test(code) || !birthDateExists(code))
    return refuse('taxCodeFormat');
  return code.endsWith(checkLetter(code.slice(0, 15)))
    ? accept(code)
    : refuse('taxCodeChecksum');
}
