import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { otherBankIban } from '../../dev/simulator/bankPayees';
import { bankForTests } from '../../dev/testing/bankForTests';
import { epcTimestamp, verifyPayee } from '../../domain/transfers/network';

const bank = bankForTests();
const requestId = randomUUID();
const epcHeaders = {
  'x-request-id': requestId,
  'x-response-timestamp': expect.stringMatching(/:\d\d(\.\d*[1-9])?Z$/),
};
let iban = '';
beforeAll(
  async () =>
    void ({ iban } = await bank.newCustomer({ fullName: 'Mario D’Alò' })),
);

const ask = (change = {}, headers = {}, caller = bank.network) =>
  caller.send(
    'POST',
    verifyPayee.path,
    {
      party: { name: "Mario D'Alo" },
      partyAccount: { iban },
      partyAgent: { financialInstitutionId: { bicfi: 'LMPDITMMXXX' } },
      requestingAgent: { financialInstitutionId: { bicfi: 'SMLBDE22XXX' } },
      ...change,
    },
    {
      'x-request-id': requestId,
      'x-request-timestamp': epcTimestamp(bank.clock.now()),
      ...headers,
    },
  );

test.each([
  [{}, { partyNameMatch: 'MTCH' }],
  [
    { unstructuredRemittanceInformation: ['Fattura 12'] },
    { partyNameMatch: 'MTCH' },
  ],
  [
    { party: { name: "Maria D'Alo" } },
    { partyNameMatch: 'CMTC', matchedName: 'Mario D’Alò' },
  ],
  [{ party: { name: "Teresa D'Alo" } }, { partyNameMatch: 'NMTC' }],
  [{ partyAccount: { iban: otherBankIban(5) } }, { partyNameMatch: 'NOAP' }],
  [
    {
      party: { identification: { organisationId: { anyBIC: 'SMLBDE22XXX' } } },
    },
    { partyIdMatch: 'NOAP' },
  ],
])('answers %j with %j', async (change, answer) => {
  const reply = await ask(change);
  expect(reply).toMatchObject({ status: 200, headers: epcHeaders });
  expect(reply.body).toEqual(answer);
});

test.each([
  [{ party: { name: ' Mario' } }, '/party/name'],
  [{ party: {} }, '/party'],
  [
    {
      party: {
        name: 'Mario',
        identification: { organisationId: { anyBIC: 'SMLBDE22' } },
      },
    },
    '/party',
  ],
  [{ partyAccount: { iban: 'IT00' } }, '/partyAccount/iban'],
  [{ partyAgent: undefined }, '/partyAgent'],
  [
    { unstructuredRemittanceInformation: ['a', 'b'] },
    '/unstructuredRemittanceInformation',
  ],
  [{ surprise: true }, '/'],
])('refuses %j, pointing at %s', async (change, instance) => {
  expect(await ask(change)).toMatchObject({
    status: 400,
    headers: {
      ...epcHeaders,
      'content-type': expect.stringContaining('application/problem+json'),
    },
    body: { code: 'FORMAT_ERROR', status: 400, instance },
  });
});

test('refuses a timestamp that is absent, stale, ahead or ends in zero', async () => {
  const shifted = (ms: number) =>
    epcTimestamp(new Date(bank.clock.now().getTime() + ms));
  const endingInZero = bank.clock.now().toISOString().replace(/\dZ$/, '0Z');
  for (const timestamp of [
    '',
    shifted(-120_000),
    shifted(120_000),
    endingInZero,
  ]) {
    expect(
      (await ask({}, { 'x-request-timestamp': timestamp })).body,
    ).toMatchObject({ code: 'TIMESTAMP_INVALID' });
  }
});

test('refuses a bad request id, and a stranger', async () => {
  expect((await ask({}, { 'x-request-id': '12' })).body).toMatchObject({
    code: 'FORMAT_ERROR',
    instance: 'X-Request-ID',
  });
  expect(await ask({}, {}, bank.guest)).toMatchObject({
    status: 401,
    headers: epcHeaders,
    body: { code: 'CLIENT_INVALID' },
  });
});

test.each([
  ['10:15:30.460', '10:15:30.46'],
  ['10:15:30.000', '10:15:30'],
  ['10:15:00.101', '10:15:00.101'],
])('writes %s as %s', (time, written) => {
  expect(epcTimestamp(new Date(`2027-01-07T${time}Z`))).toBe(
    `2027-01-07T${written}Z`,
  );
});
