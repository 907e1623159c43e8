import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  pagoPaDataMatrix,
  pagoPaQr,
  postalBarcode,
  SAMPLE_NOTICES,
} from '../../dev/simulator/sampleNotices';
import { receiveCode } from '../accounts/receiveCode';
import { parseScannedCode } from './parseScannedCode';
import { scannedPayments } from './scannedPayment';

const { wasteTax, schoolMeals, water, membership, mav, rav } = SAMPLE_NOTICES;
const iban = 'DE89370400440532013000';
const epc = (changes = {}) =>
  Object.assign(
    ['BCD', '002', '1', 'SCT', '', 'Orti', iban, 'EUR12.3', '', '', 'Semi'],
    changes,
  ).join('\n');

describe('parseScannedCode', () => {
  test('reads the same debt from a notice’s QR code and its Data Matrix', () => {
    const value = {
      type: 'pagopa',
      noticeNumber: wasteTax.code,
      creditorTaxCode: '00471120287',
      amountCents: 18_400,
      checkDigits: 'ok',
    };
    expect(parseScannedCode(` ${pagoPaQr(wasteTax)}\r\n`)).toStrictEqual({
      ok: true,
      value,
    });
    expect(pagoPaDataMatrix(wasteTax)).toHaveLength(256);
    expect(parseScannedCode(pagoPaDataMatrix(wasteTax))).toStrictEqual({
      ok: true,
      value: { ...value, postalAccount: '000041207359' },
    });
  });

  test.each([
    [
      'PAGOPA|002|102270000018430100|00471120287|00',
      { checkDigits: 'none', amountCents: null },
    ],
    [
      'PAGOPA|002|300000000000000000|00471120287|007',
      { checkDigits: 'mismatch', amountCents: 7 },
    ],
    [
      postalBarcode(water),
      { type: 'postal', documentType: '896', amountCents: 6_835 },
    ],
    [
      postalBarcode(membership, '674'),
      { documentType: '674', amountCents: null },
    ],
    [
      epc(),
      {
        type: 'epc',
        name: 'Orti',
        iban,
        amountCents: 1_230,
        reference: null,
        text: 'Semi',
      },
    ],
    [epc({ 7: '', 10: '' }), { amountCents: null, text: null }],
    [epc({ 9: 'RF18539007547034', 10: '' }), { reference: 'RF18539007547034' }],
    [
      epc({ 1: '001', 4: 'COBADEFF' }).replaceAll('\n', '\r\n'),
      { text: 'Semi' },
    ],
  ])('reads %j', (text, value) => {
    expect(parseScannedCode(text)).toMatchObject({ ok: true, value });
  });

  test.each([
    '',
    `https://example.org/?q=${pagoPaQr(wasteTax)}`,
    `${pagoPaQr(wasteTax)}|1`,
    pagoPaDataMatrix(wasteTax).slice(0, 76),
    postalBarcode(water, '451'),
    postalBarcode(water).slice(1),
    epc({ 1: '001' }),
    epc({ 5: '' }),
    epc({ 6: 'DE89370400440532013001' }),
    epc({ 7: 'EUR0' }),
    epc({ 7: 'CHF5' }),
    epc({ 9: 'RF18539007547034' }),
    epc({ 9: 'RF19539007547034', 10: '' }),
    epc({ 12: 'one line too many' }),
    epc({ 5: 'è'.repeat(70), 10: 'è'.repeat(100) }),
  ])('does not recognise %j', text => {
    expect(parseScannedCode(text)).toEqual({
      ok: false,
      reason: 'codeNotRecognised',
    });
  });

  test('reads back every amount that the Receive screen can ask for', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999_999_999 }), amountCents => {
        const code = receiveCode({ name: 'Anna', iban, amountCents });
        expect(parseScannedCode(code)).toMatchObject({
          value: { amountCents },
        });
      }),
    );
  });

  test('answers any text, and any damage to a real code, with sound cents or a refusal', () => {
    const real = fc.constantFrom(
      pagoPaQr(wasteTax),
      pagoPaDataMatrix(wasteTax),
      postalBarcode(water),
      epc(),
    );
    const noise = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'019|\n\r .\ud800') }),
      fc.constantFrom(...'0 \n|').map(character => character.repeat(100_000)),
    );
    const damaged = fc
      .tuple(real, fc.nat(80), fc.nat(4), noise)
      .map(
        ([code, at, cut, added]) =>
          code.slice(0, at) + added + code.slice(at + cut),
      );
    fc.assert(
      fc.property(fc.oneof(noise, damaged), text => {
        const parsed = parseScannedCode(text);
        if (!parsed.ok) return parsed.reason === 'codeNotRecognised';
        const { amountCents } = parsed.value;
        return (
          amountCents === null ||
          (Number.isSafeInteger(amountCents) && amountCents > 0)
        );
      }),
      { numRuns: 10_000 },
    );
  });
});

describe('scannedPayments', () => {
  test.each([
    [
      pagoPaQr(wasteTax),
      'cbill',
      { creditorCode: '00471120287', code: wasteTax.code },
    ],
    [
      postalBarcode(water),
      'postalSlip',
      { postalAccount: water.postalAccount, code: water.code },
    ],
    [postalBarcode(mav, '247'), 'mav', { code: mav.code }],
    [postalBarcode(rav, '247'), 'rav', { code: rav.code }],
    [epc(), 'transfer', { payeeName: 'Orti', iban, purpose: 'Semi' }],
  ])('%j opens the %s form', (text, kind, payload) => {
    expect(scannedPayments([text])).toMatchObject([{ kind, payload }]);
  });

  test('counts the symbols of one debt once, and two instalments twice', () => {
    const symbols = [
      postalBarcode(wasteTax),
      'noise',
      pagoPaQr(wasteTax),
      postalBarcode(wasteTax),
    ];
    expect(scannedPayments(symbols)).toMatchObject([{ kind: 'cbill' }]);
    expect(scannedPayments([...symbols, pagoPaQr(schoolMeals)])).toHaveLength(
      2,
    );
  });
});
