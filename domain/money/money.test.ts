import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatFigure, formatMoney } from './formatMoney';
import { MAX_AMOUNT_CENTS, parseAmount } from './parseAmount';

test.each([
  ['40', 4000],
  ['7,5', 750],
  ['19.99', 1999],
  [' € 2.345,67 ', 234567],
  ['2,345.67 EUR', 234567],
  ['2 345,67', 234567],
  ["2'345.67", 234567],
  ['2 345', 234500],
  ['1.000.000', 100000000],
  ['30 euro', 3000],
  ['30,-', 3000],
  ['30,', 3000],
  [',5', 50],
  ['€. 50', 5000],
  ['€.1.250,00', 125000],
  ['50 euro.', 5000],
  ['1.500,-', 150000],
  ['+€7.50', 750],
])('reads %s', (typed, cents) => {
  expect(parseAmount(typed)).toEqual({ ok: true, value: cents });
});

test.each([
  [' ', 'required'],
  ['2.750', 'amountAmbiguous'],
  ['2,750', 'amountAmbiguous'],
  ['€.50', 'amountAmbiguous'],
  ['0,125', 'amountDecimals'],
  ['1.234,567', 'amountDecimals'],
  ['12 50', 'amountFormat'],
  ['1.234.56', 'amountFormat'],
  ['1e3', 'amountFormat'],
  [',', 'amountFormat'],
  ['0,00', 'amountNotPositive'],
  ['−8', 'amountNotPositive'],
  ['1000000000', 'amountTooLarge'],
])('refuses "%s" as %s', (typed, reason) => {
  expect(parseAmount(typed)).toEqual({ ok: false, reason });
});

test('writes money as each language does', () => {
  expect(formatMoney(123456, 'it')).toBe('1.234,56\u00a0€');
  expect(formatMoney(-123456, 'en')).toBe('−€1,234.56');
  expect(formatMoney(500, 'en', { signed: true, compact: true })).toBe('+€5');
});

test('reads back every amount that it writes', () => {
  const amounts = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
  fc.assert(
    fc.property(amounts, fc.constantFrom('it', 'en'), (value, language) => {
      expect(parseAmount(formatMoney(value, language))).toEqual({
        ok: true,
        value,
      });
      expect(parseAmount(formatFigure(value, language))).toEqual({
        ok: true,
        value,
      });
    }),
  );
});

test('gives whole positive cents or a reason, whatever is typed', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,  €-e') });
  fc.assert(
    fc.property(typed, text => {
      const parsed = parseAmount(text);
      return parsed.ok
        ? Number.isSafeInteger(parsed.value) && parsed.value > 0
        : !!parsed.reason;
    }),
  );
});
