import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as codes from './slipCodes';

test.each([
  ['parseNoticeNumber', '3022\u00a07000 0018 4301 55\n', '302270000018430155'],
  ['parsePostalCode', '<512700000331826410>', '512700000331826410'],
  ['parsePostalAccount', '58310442<', '000058310442'],
  ['parseMavRav', '0 0999 8000 0731 5521 4', '09998000073155214'],
  ['parseMavRav', '09998000073155214', '09998000073155214'],
  ['parseCreditorCode', ' a7v21 ', 'A7V21'],
])('%s reads %j', (parser, typed, value) => {
  expect(codes[parser](typed)).toEqual({ ok: true, value });
});

test.each([
  ['parseNoticeNumber', '3O2270000018430155', 'noticeNumberFormat'],
  ['parsePostalCode', '5127000003318264', 'postalCodeFormat'],
  ['parsePostalAccount', '000', 'postalAccountFormat'],
  ['parseMavRav', '302270000018430155', 'mavRavFormat'],
  ['parseCreditorCode', 'A7V2', 'creditorCodeFormat'],
  ['parseBillCode', ' ', 'required'],
])('%s refuses %j', (parser, typed, reason) => {
  expect(codes[parser](typed)).toEqual({ ok: false, reason });
});

test('check digits are exact beyond what a number holds', () => {
  fc.assert(
    fc.property(fc.bigInt(10n ** 15n, 10n ** 16n - 1n), base => {
      const check = (shift: bigint) =>
        String((base + shift) % 93n).padStart(2, '0');
      expect(codes.checkDigitsOf(`${base}${check(0n)}`)).toBe('ok');
      expect(codes.checkDigitsOf(`${base}${check(1n)}`)).toBe('mismatch');
    }),
  );
});
