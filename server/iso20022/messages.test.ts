import fc from 'fast-check';
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { validateXML } from 'xmllint-wasm';
import {
  incomingTransfer,
  otherBankIban,
} from '../../dev/simulator/bankPayees';
import { MAX_AMOUNT_CENTS } from '../../domain/money/parseAmount';
import { readCreditTransfer, writeCreditTransfer } from './creditTransfer';
import { readStatusReport, writeStatusReport } from './statusReport';
import { readStatusRequest, writeStatusRequest } from './statusRequest';

const at = new Date('2027-01-07T10:15:30.120Z');
const instant = incomingTransfer(
  {
    transactionId: 'LMP-270107-8K2QF4',
    payeeIban: otherBankIban(2),
    amountCents: 4000,
    purpose: "L'affitto <1> & 2",
  },
  at,
);
const standard = {
  ...instant,
  instant: false,
  acceptedAt: undefined,
  purpose: '',
};
const envelope = { fromBic: instant.payeeBic, toBic: instant.payerBic, at };
const pacs008 = (transfer = instant) =>
  writeCreditTransfer(transfer, at, '2027-01-07');

test('any amount and any text come back as they were written', () => {
  const text = fc
    .string({ maxLength: 70 })
    .map(value => value.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
      text,
      text,
      (amountCents, payerName, purpose) => {
        const transfer = { ...instant, amountCents, payerName, purpose };
        expect(readCreditTransfer(pacs008(transfer))).toEqual(transfer);
      },
    ),
  );
});

test('reads prefixes, character references and short amounts, as other banks write them', () => {
  const xml = pacs008()
    .replace('Paolo', 'Niccol&#242;')
    .replaceAll('40.00', '40.5')
    .replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:');
  expect(readCreditTransfer(xml)).toMatchObject({
    payerName: 'Niccolò Ferri',
    amountCents: 4050,
  });
});

test('finds a status on the transfer or on its message, and takes no other for an answer', () => {
  const accepted = writeStatusReport(instant, null, envelope);
  const onTransfer = (status: string) =>
    accepted
      .replace('<GrpSts>ACCP</GrpSts>', '')
      .replace('</OrgnlTxId>', `$&<TxSts>${status}</TxSts>`);

  expect(
    readStatusReport(accepted.replace(/<TxInfAndSts>.*<\/TxInfAndSts>/, ''))
      ?.status,
  ).toBe('accepted');
  expect(readStatusReport(onTransfer('ACCP'))?.status).toBe('accepted');
  expect(readStatusReport(onTransfer('PDNG'))?.status).toBe('pending');
  expect(readStatusReport(pacs008())).toBeUndefined();
});

test('a message that is cut short anywhere is not read', () => {
  for (const [xml, read] of [
    [pacs008(), readCreditTransfer],
    [writeStatusReport(instant, 'AG09', envelope), readStatusReport],
    [writeStatusRequest(instant, envelope), readStatusRequest],
  ] as const) {
    const beginnings = [...xml].map((_character, cut) => xml.slice(0, cut));
    expect(beginnings.filter(beginning => read(beginning))).toEqual([]);
  }
});

test.each(['CdtTrfTxInf', 'IntrBkSttlmAmt', 'CdtrAcct', 'TxId', 'Ustrd'])(
  'a transfer that has %s twice is not read',
  name => {
    const element = new RegExp(`<${name}[ >].*</${name}>`);
    expect(
      readCreditTransfer(pacs008().replace(element, '$&$&')),
    ).toBeUndefined();
  },
);

test('reads a message with a byte order mark, indentation, comments and CDATA', () => {
  const xml = pacs008()
    .replaceAll('><', '>\r\n  <')
    .replace('Paolo', '\n <!-- given name --><![CDATA[Paolo]]>');
  expect(readCreditTransfer(`\ufeff${xml}`)).toEqual(instant);
});

describe('against the ISO 20022 schemas', () => {
  const folder = '../shared/iso20022';
  const read = (name: string) => readFileSync(`${folder}/${name}`, 'utf8');
  const skipped = !existsSync(folder) && process.env.CI !== 'true';
  if (skipped) console.warn(`Skipped the schema tests: ${folder} is absent.`);

  const faultsIn = async (schema: string, xml: string) =>
    (await validateXML({ xml, schema: read(`${schema}.xsd`) })).errors;

  test.skipIf(skipped).each([
    ['an instant', 'pacs.008.001.08', pacs008()],
    ['a standard', 'pacs.008.001.08', pacs008(standard)],
    [
      'an accepting',
      'pacs.002.001.10',
      writeStatusReport(instant, null, envelope),
    ],
    [
      'a rejecting',
      'pacs.002.001.10',
      writeStatusReport(standard, 'AC01', envelope),
    ],
    ['an instant', 'pacs.028.001.03', writeStatusRequest(instant, envelope)],
    ['a standard', 'pacs.028.001.03', writeStatusRequest(standard, envelope)],
  ])('%s %s is valid', async (_sort, schema, xml) => {
    expect(await faultsIn(schema, xml)).toEqual([]);
  });

  test.skipIf(skipped)(
    'a message without its charge bearer is not',
    async () => {
      expect(
        await faultsIn(
          'pacs.008.001.08',
          pacs008().replace('<ChrgBr>SLEV</ChrgBr>', ''),
        ),
      ).not.toEqual([]);
    },
  );

  test.skipIf(skipped)('the samples beside them are understood', () => {
    expect(
      readCreditTransfer(read('samples/pacs.008.001.08.xml')),
    ).toMatchObject({ amountCents: 4000, instant: true });
    expect(
      readStatusRequest(read('samples/pacs.028.001.03.xml')),
    ).toMatchObject({ transactionId: 'TX-1' });
    expect(
      readStatusReport(read('samples/pacs.002.001.10.accepted.xml')),
    ).toMatchObject({ status: 'accepted' });
    expect(
      readStatusReport(read('samples/pacs.002.001.10.rejected.xml')),
    ).toMatchObject({ reason: 'AC04' });
  });
});
