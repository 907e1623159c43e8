import { remainder } from '../identifiers/checkDigits';
import { codeParser } from '../identifiers/codeParser';
import { accept } from '../parsed';

/** A mismatch only warns: the look-up decides whether a notice exists. */
export type CheckDigits = 'ok' | 'mismatch' | 'none';

export const withCheckDigits = (digits: string) =>
  digits + String(remainder(digits, 93)).padStart(2, '0');

export const checkDigitsOf = (code: string): CheckDigits =>
  withCheckDigits(code.slice(0, -2)) === code ? 'ok' : 'mismatch';

/** A pagoPA notice's first digit says whether it has check digits at all. */
export const noticeCheckDigits = (noticeNumber: string): CheckDigits =>
  /^[023]\d{17}$/.test(noticeNumber) ? checkDigitsOf(noticeNumber) : 'none';

export const parseNoticeNumber = codeParser(/^\d{18}$/, 'noticeNumberFormat');

/** What a private CBILL biller prints in place of a notice number. */
export const parseBillCode = codeParser(/^[A-Z\d]{1,36}$/, 'billCodeFormat');

/** A creditor goes by its CBILL code or, as in the QR code, by its tax code. */
export const parseCreditorCode = codeParser(
  /^(?:[A-Z\d]{5}|\d{11})$/,
  'creditorCodeFormat',
);

export const isCreditorTaxCode = (creditorCode: string) =>
  /^\d{11}$/.test(creditorCode);

export const parsePostalCode = codeParser(/^\d{18}$/, 'postalCodeFormat');

const parseAccountDigits = codeParser(
  /^(?!0+$)\d{1,12}$/,
  'postalAccountFormat',
);

export function parsePostalAccount(typed: string) {
  const account = parseAccountDigits(typed);
  return account.ok ? accept(account.value.padStart(12, '0')) : account;
}

export const printedPostalAccount = (account: string) =>
  account.replace(/^0+/, '');

const parseMavRavDigits = codeParser(/^0?\d{17}$/, 'mavRavFormat');

/** Drops the one zero that the postal form puts in front. */
export function parseMavRav(typed: string) {
  const code = parseMavRavDigits(typed);
  return code.ok ? accept(code.value.slice(-17)) : code;
}
