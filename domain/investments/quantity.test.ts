import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseIsin } from '../identifiers/isin';
import { LANGUAGES } from '../language';
import { INSTRUMENT_TYPES } from './instrument';
import {
  describeQuantity,
  findQuantityFault,
  formatQuantity,
  parseQuantity,
} from './quantity';

const types = fc.constantFrom(...INSTRUMENT_TYPES);
const languages = fc.constantFrom(...LANGUAGES);

test.each([
  [' 12,5 ', 'fund', 'it', '12.5'],
  ['12.5', 'fund', 'it', '12.5'],
  ['0.125', 'fund', 'it', '0.125'],
  ['1,500', 'fund', 'it', '1.5'],
  ['1.204,310', 'fund', 'en', '1204.31'],
  ['5.000 €', 'govBond', 'it', '5000'],
  ['5,000', 'govBond', 'it', '5000'],
  ['5 000,00', 'bankBond', 'en', '5000'],
  ['1.200', 'bankShare', 'it', '1200'],
  ['007', 'bankShare', 'en', '7'],
])('reads %j of a %s in %s', (typed, type, language, value) => {
  expect(parseQuantity(typed, type, language)).toEqual({ ok: true, value });
});

test.each([
  [' ', 'fund', 'required'],
  ['1.500', 'fund', 'quantityAmbiguous'],
  ['5,000', 'bankShare', 'quantityAmbiguous'],
  ['100 €', 'fund', 'quantityFormat'],
  ['1e3', 'fund', 'quantityFormat'],
  [',', 'fund', 'quantityFormat'],
  ['0,000', 'fund', 'quantityNotPositive'],
  ['-3', 'bankShare', 'quantityNotPositive'],
  ['1,2345', 'fund', 'quantityDecimals'],
  ['2,5', 'bankShare', 'quantityNotWhole'],
  ['500', 'govBond', 'quantityNotInLots'],
  ['2500', 'bankBond', 'quantityNotInLots'],
  ['100000000', 'fund', 'quantityTooLarge'],
])('refuses %j of a %s', (typed, type, reason) => {
  expect(parseQuantity(typed, type, 'it')).toEqual({ ok: false, reason });
});

test('reads back whatever it writes', () => {
  const steps = {
    fund: '0.001',
    bankShare: '1',
    govBond: '1000',
    bankBond: '1000',
  };
  fc.assert(
    fc.property(
      types,
      languages,
      fc.integer({ min: 1, max: 99_999 }),
      (type, language, count) => {
        const value = Big(steps[type]).times(count).toFixed();
        expect(
          parseQuantity(formatQuantity(value, language), type, language),
        ).toEqual({ ok: true, value });
      },
    ),
  );
});

test('any text is refused, or gives a quantity that can be traded', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0015.,  €-e’x') });
  fc.assert(
    fc.property(typed, types, languages, (text, type, language) => {
      const parsed = parseQuantity(text, type, language);
      expect(parsed.ok && findQuantityFault(type, parsed.value)).toBeFalsy();
    }),
  );
});

test('names a quantity by what it counts', () => {
  expect(describeQuantity('fund', '1204.31', 'it')).toBe('1.204,310 quote');
  expect(describeQuantity('govBond', '5000', 'en')).toBe('€5,000 nominal');
  expect(describeQuantity('bankShare', '1', 'it')).toBe('1 azione');
});

test('an ISIN is read in any case and must pass its check digit', () => {
  expect(parseIsin(' us 037833100 5')).toEqual({
    ok: true,
    value: 'US0378331005',
  });
  expect(parseIsin('US0378331006').ok).toBe(false);
  expect(parseIsin('US037833100').ok).toBe(false);
});
