import { expect, test } from 'vitest';
import {
  incomingTransfer,
  otherBankIban,
} from '../../dev/simulator/bankPayees';
import { bankForTests } from '../../dev/testing/bankForTests';
import {
  deliverStatusRequest,
  deliverTransfer,
} from '../../domain/transfers/network';
import {
  writeCreditTransfer,
  type CreditTransfer,
} from '../iso20022/creditTransfer';
import { readStatusReport } from '../iso20022/statusReport';
import { writeStatusRequest } from '../iso20022/statusRequest';
import { newIdentifier } from '../iso20022/xml';

const bank = bankForTests();
const XML = { 'content-type': 'application/xml' };

async function expecting(terms = {}) {
  const anna = await bank.newCustomer({ balanceCents: 0 });
  const transfer = incomingTransfer(
    {
      transactionId: newIdentifier(),
      payeeIban: anna.iban,
      amountCents: 2550,
      ...terms,
    },
    bank.clock.now(),
  );
  return { anna, transfer };
}

const pacs008 = (transfer: CreditTransfer) =>
  writeCreditTransfer(transfer, bank.clock.now(), '2027-01-07');
const exchange = async (path: string, xml: string) =>
  readStatusReport(String(await bank.network.post(path, xml, XML)));
const deliver = (transfer: CreditTransfer) =>
  exchange(deliverTransfer.path, pacs008(transfer));
const askAbout = (transfer: CreditTransfer) =>
  exchange(
    deliverStatusRequest.path,
    writeStatusRequest(transfer, {
      fromBic: transfer.payerBic,
      toBic: transfer.payeeBic,
      at: bank.clock.now(),
    }),
  );

test('a transfer is credited once, however often it is delivered', async () => {
  const { anna, transfer } = await expecting({
    payerName: 'Rossi & <Figli>',
    purpose: 'Rimborso',
  });

  const answers = await Promise.all(
    Array.from({ length: 6 }, () => deliver(transfer)),
  );
  for (const answer of [...answers, await askAbout(transfer)]) {
    expect(answer).toEqual({
      transactionId: transfer.transactionId,
      status: 'accepted',
    });
  }
  expect(
    await bank.db.all(
      'select amount_cents, counterparty, description from entries where account_id = $1',
      [anna.accountId],
    ),
  ).toEqual([
    {
      amountCents: 2550,
      counterparty: 'Rossi & <Figli>',
      description: 'Rimborso',
    },
  ]);
});

test('an id is its own bank’s: reused there it is a duplicate, elsewhere a new transfer', async () => {
  const { anna, transfer } = await expecting();
  await deliver(transfer);

  expect(await deliver({ ...transfer, amountCents: 9900 })).toMatchObject({
    status: 'rejected',
    reason: 'AM05',
  });
  expect(await deliver({ ...transfer, payerBic: 'SMLBDE22XXX' })).toMatchObject(
    { status: 'accepted' },
  );
  expect(await anna.balances()).toEqual({ available: 5100, accounting: 5100 });
});

test.each([
  [{ payeeIban: otherBankIban(9) }, 'AC01'],
  [{ payeeBic: 'SMLBFR22XXX' }, 'RC01'],
])('%j is rejected with %s, and so again when asked', async (terms, reason) => {
  const { anna, transfer } = await expecting(terms);
  expect(await deliver(transfer)).toMatchObject({ status: 'rejected', reason });
  expect(await askAbout(transfer)).toMatchObject({
    status: 'rejected',
    reason,
  });
  expect(await anna.balances()).toEqual({ available: 0, accounting: 0 });
});

test('a transfer that arrives after "never received" is not credited', async () => {
  const { anna, transfer } = await expecting();
  expect(await askAbout(transfer)).toMatchObject({
    status: 'rejected',
    reason: 'AG09',
  });
  expect(await deliver(transfer)).toMatchObject({
    status: 'rejected',
    reason: 'TM01',
  });
  expect(await anna.balances()).toEqual({ available: 0, accounting: 0 });
});

test('a message that is malformed, or from a stranger, credits nothing', async () => {
  const { anna, transfer } = await expecting();
  const xml = pacs008(transfer);

  for (const malformed of [
    'not XML',
    xml.replaceAll('EUR', 'USD'),
    xml.replaceAll('25.50', '25.505'),
    xml.replaceAll('25.50', '-25.50'),
    xml.replace(/<CdtTrfTxInf>.*<\/CdtTrfTxInf>/, '$&$&'),
    xml.replace('?>', '?><!DOCTYPE Document [<!ENTITY name "Paolo">]>'),
  ]) {
    expect(
      await bank.network.send('POST', deliverTransfer.path, malformed, XML),
    ).toMatchObject({ status: 400 });
  }
  expect(await anna.send('POST', deliverTransfer.path, xml, XML)).toMatchObject(
    { status: 401 },
  );
  expect(await anna.balances()).toEqual({ available: 0, accounting: 0 });
});

test('the simulator’s books agree about a transfer that it sent twice', async () => {
  const anna = await bank.newCustomer({ balanceCents: 0 });
  const order = { id: 'GIFT-1', iban: anna.iban, amountCents: 700 };
  await bank.simulator.post('/incoming-transfers', order);
  await bank.simulator.post('/incoming-transfers', order);

  expect(bank.simulator.books).toEqual([
    { gateway: 'clearing', reference: 'incoming:GIFT-1', amountCents: -700 },
  ]);
  expect(await anna.balances()).toEqual({ available: 700, accounting: 700 });
});
