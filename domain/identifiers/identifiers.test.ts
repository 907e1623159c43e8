import fc from 'fast-check';
import { composeIBAN, isValidIBAN } from 'ibantools';
import { describe, expect, test } from 'vitest';
import { inGroupsOfFour } from '../text';
import { italianIban, parseIban, SEPA_COUNTRIES } from './iban';
import { formatMobileNumber, parseMobileNumber } from './mobileNumber';
import { parseTaxCode } from './taxCode';

const answer = parsed => (parsed.ok ? parsed.value : parsed.reason);

describe('parseIban', () => {
  const ibans = fc
    .nat()
    .map(accountNumber =>
      italianIban({ abi: '99998', cab: '02400', accountNumber }),
    );

  test.each([
    [
      'iban: it32 f999 9901 6000 0000 0004 711\n',
      'IT32F9999901600000000004711',
    ],
    [
      '\u202aIT32-F999\u200b9901600000000004711\u202c',
      'IT32F9999901600000000004711',
    ],
    ['ME25 9990 0000 0000 4711 83', 'ME25999000000000471183'],
    ['Codice IBAN «ME25999000000000471183».', 'ME25999000000000471183'],
    ['TR779999900000000000004711', 'ibanOutsideSepa'],
    ['IT32F999990160000000000471', 'ibanLength'],
    ['IT7319999901600000000004711', 'ibanFormat'],
    ['IT01L9999901600000000000075', 'ibanChecksum'],
  ])('%s', (typed, expected) =>
    expect(answer(parseIban(typed))).toBe(expected),
  );

  test('knows all 42 SEPA prefixes', () =>
    expect(new Set(SEPA_COUNTRIES).size).toBe(42));

  test('refuses a wrong CIN under right check digits', () => {
    const iban = composeIBAN({
      countryCode: 'IT',
      bban: 'G9999901600000000004711',
    });
    expect(answer(parseIban(iban))).toBe('ibanChecksum');
  });

  test('issues IBANs that it and an independent checker accept', () => {
    fc.assert(
      fc.property(ibans, iban => {
        expect(isValidIBAN(iban)).toBe(true);
        expect(answer(parseIban(inGroupsOfFour(iban).toLowerCase()))).toBe(
          iban,
        );
      }),
    );
  });

  test('notices any one changed digit', () => {
    const change = fc.tuple(
      fc.integer({ min: 5, max: 26 }),
      fc.integer({ min: 1, max: 9 }),
    );
    fc.assert(
      fc.property(ibans, change, (iban, [at, by]) => {
        const changed =
          iban.slice(0, at) +
          ((Number(iban[at]) + by) % 10) +
          iban.slice(at + 1);
        expect(answer(parseIban(changed))).toBe('ibanChecksum');
      }),
    );
  });
});

describe('parseMobileNumber', () => {
  test.each([
    ['(+39) 347/1234567', '+393471234567'],
    ['Cellulare: 347\u22121234567,', '+393471234567'],
    ['3931234567', '+393931234567'],
    ['02 1234 5678', 'phoneLandline'],
    ['+39 06 12345678', 'phoneLandline'],
    ['0041 79 123 45 67', 'phoneForeign'],
    ['34712345', 'phoneLength'],
    ['347 12345ab', 'phoneFormat'],
  ])('%s', (typed, expected) =>
    expect(answer(parseMobileNumber(typed))).toBe(expected),
  );

  test('reads a number the same behind every prefix', () => {
    const prefixes = fc.constantFrom(
      '',
      '39',
      '+39 ',
      '0039-',
      '\u202a+39\u00a0',
    );
    fc.assert(
      fc.property(
        fc.stringMatching(/^3[2-9]\d{7,8}$/),
        prefixes,
        (national, prefix) => {
          const e164 = `+39${national}`;
          expect(
            answer(parseMobileNumber(prefix + formatMobileNumber(e164))),
          ).toBe(e164);
        },
      ),
    );
  });
});

describe('parseTaxCode', () => {
  test.each([
    ['xxy zzw 80a01 h501a', 'XXYZZW80A01H501A'],
    ['XXYZZW80A01H50MS', 'XXYZZW80A01H50MS'],
    ['XXYZZW00B29H501E', 'XXYZZW00B29H501E'],
    ['IT 00000999995', '00000999995'],
    ['(C.F. XXYZZW80A01H501A)', 'XXYZZW80A01H501A'],
    ['P.IVA: IT00000999995', '00000999995'],
    ['CFRZZW80A01H501A', 'taxCodeChecksum'],
    ['XXYZZW80A01H501B', 'taxCodeChecksum'],
    ['XXYZZW80A35H501Q', 'taxCodeFormat'],
    ['00010999995', 'taxCodeChecksum'],
    ['00000000000', 'taxCodeFormat'],
    ['XXYZZW80', 'taxCodeLength'],
  ])('%s', (typed, expected) =>
    expect(answer(parseTaxCode(typed))).toBe(expected),
  );
});
