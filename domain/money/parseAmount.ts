import { accept, refuse, type Parsed } from '../parsed';
import { tidyText } from '../text';

/** The most that a SEPA message can carry. */
export const MAX_AMOUNT_CENTS = 99_999_999_999;

export type AmountFault =
  | 'required'
  | 'amountFormat'
  | 'amountAmbiguous'
  | 'amountDecimals'
  | 'amountNotPositive'
  | 'amountTooLarge';

// Italian invoices often put a full stop after the currency: "€. 50,00".
const CURRENCY = /^(?:€|euro?)(?:\.(?= |\d+[.,]))? ?| ?(?:€|euros?|eur)\.?$/gi;
// Fifty euros on such an invoice, and fifty cents in English: "€.50".
const STOP_OR_POINT = /^(?:€|euro?)\.\d+$/i;
export const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLUS = /^\+ ?/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

export function splitDigits(text: string) {
  const plain = PLAIN.exec(text);
  if (plain) return { euros: plain[1] ?? '', decimals: plain[2] ?? '' };
  const grouped = GROUPED.exec(text);
  return (
    grouped && {
      euros: (grouped[1] ?? '').replace(/\D/g, ''),
      decimals: grouped[3] ?? '',
    }
  );
}

/** Reads euros in either notation, since a phone's keypad offers only one separator. */
export function parseAmount(typed: string): Parsed<number, AmountFault> {
  const written = tidyText(typed.normalize('NFKC')).replace(PLUS, '');
  const text = written
    .replace(CURRENCY, '')
    .replace(PLUS, '')
    .replace(/(\.\d{3}),-$/, '$1,00')
    .replace(/[.,]-$/, '');
  if (text === '') return refuse('required');
  if (/^[-−–]/.test(text)) return refuse('amountNotPositive');
  if (AMBIGUOUS.test(text) || STOP_OR_POINT.test(written))
    return refuse('amountAmbiguous');

  const digits = splitDigits(text);
  if (!digits || !/\d/.test(text)) return refuse('amountFormat');
  if (digits.decimals.length > 2) return refuse('amountDecimals');

  const cents = Number(digits.euros + digits.decimals.padEnd(2, '0'));
  if (cents === 0) return refuse('amountNotPositive');
  return cents > MAX_AMOUNT_CENTS ? refuse('amountTooLarge') : accept(cents);
}
