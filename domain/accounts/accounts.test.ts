import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney } from '../money/formatMoney';
import { wholeMonth } from './months';
import { receiveCode } from './receiveCode';
import { searchTerms } from './searchTerms';

describe('searchTerms', () => {
  test.each([
    ['12,50', [1250]],
    ['12.5', [1250]],
    ['- 12,50 euro', [1250]],
    ['EUR 40', [4000]],
    ['1 234,56', [123_456]],
    ['1.500', [150_000, 150]],
    ['1.234', [123_400]],
  ])('reads %s as an amount', (typed, amountsCents) => {
    expect(searchTerms(typed)).toMatchObject([{ amountsCents }]);
  });

  test('keeps words that only look like money', () => {
    expect(searchTerms(' Euro  100%  A4 ')).toEqual(
      ['euro', '100%', 'a4'].map(text => ({ text, amountsCents: [] })),
    );
  });

  test('looks past quotes, commas, special letters and an accent typed as an apostrophe', () => {
    const terms = searchTerms('“Caffe’ Straße”, Michał');
    expect(terms.map(({ text }) => text)).toEqual([
      'caffe',
      'strasse',
      'michal',
    ]);
  });

  test('finds any amount that is pasted as the app shows it', () => {
    const cents = fc.integer({ min: -1e9, max: 1e9 }).filter(Boolean);
    fc.assert(
      fc.property(cents, fc.constantFrom('it', 'en'), (amount, language) => {
        const shown = formatMoney(amount, language, { signed: true });
        expect(searchTerms(`bar ${shown}`)).toMatchObject([
          { text: 'bar' },
          { amountsCents: [Math.abs(amount)] },
        ]);
      }),
    );
  });
});

describe('receiveCode', () => {
  const payee = { name: 'Niccolò Neri', iban: 'IT32F9999901600000000004711' };
  const opening = `BCD\n002\n1\nSCT\n\nNiccolò Neri\n${payee.iban}`;

  test('ends at the IBAN when nothing else is asked for', () => {
    expect(receiveCode(payee)).toBe(opening);
  });

  test('keeps a purpose on its own one line', () => {
    expect(
      receiveCode({ ...payee, amountCents: 2750, purpose: 'Cena\ndi ieri' }),
    ).toBe(`${opening}\nEUR27.50\n\n\nCena di ieri`);
  });

  test('refuses what exceeds 140 characters or 331 bytes', () => {
    expect(receiveCode({ ...payee, purpose: 'a'.repeat(140) })).not.toBeNull();
    expect(receiveCode({ ...payee, purpose: 'a'.repeat(141) })).toBeNull();
    expect(receiveCode({ ...payee, purpose: '€'.repeat(100) })).toBeNull();
  });
});

test('a whole month knows leap years', () => {
  expect(wholeMonth('2028-02-10')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});
