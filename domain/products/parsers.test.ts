import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from '../money/formatMoney';
import { parseOfferedAmount } from './amountRange';
import { parseCardName } from './creditCard';

const RANGE = { minCents: 100_000, maxCents: 3_000_000 };

test('an offered amount reads back however the app writes it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 30_000 }),
      fc.constantFrom('it', 'en'),
      fc.boolean(),
      (euros, language, compact) => {
        const typed = formatMoney(euros * 100, language, { compact });
        expect(parseOfferedAmount(typed, RANGE)).toEqual({
          ok: true,
          value: euros * 100,
        });
      },
    ),
  );
});

test('an amount stays ambiguous where the offer allows both readings', () => {
  expect(
    parseOfferedAmount('600.000', { minCents: 50_000, maxCents: 100_000_000 }),
  ).toEqual({ ok: false, reason: 'amountAmbiguous' });
});

test.each([
  ['  Niccolò  D’Angelo ', { ok: true, value: "NICCOLO D'ANGELO" }],
  ['4111 1111 1111 1111', { ok: false, reason: 'cardNameFormat' }],
  ['Maria Addolorata Della Rovere', { ok: false, reason: 'tooLong' }],
])('the name on a card: %s', (typed, parsed) => {
  expect(parseCardName(typed)).toEqual(parsed);
});
