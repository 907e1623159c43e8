import { afterEach, expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { newPayee } from '../../dev/testing/newPayee';
import { transferRequest } from '../../dev/transferRequest';
import { createOperation, getOperation } from '../../domain/payments/api';
import { getInstantLimits } from '../../domain/transfers/api';
import { deliverStatusReport } from '../../domain/transfers/network';
import { writeStatusReport } from '../iso20022/statusReport';

const bank = bankForTests({ now: '2027-01-12T09:00:00Z' });
afterEach(() => bank.simulator.put('/faults/clearing', {}));

const eventually = <Value>(read: () => Promise<Value>) =>
  expect.poll(read, { timeout: 20_000 });

/** 40 of 100 EUR sent to a bank that is silent for a minute, and ten seconds gone by. */
async function unansweredTransfer(behaviour = {}) {
  const anna = await bank.newCustomer({ balanceCents: 10_000 });
  const payee = await newPayee(bank, { answerAfterMs: 60_000, ...behaviour });
  const body = await transferRequest(anna, payee);
  const prepared = await anna.call(createOperation, { body });
  const sent = await anna.authorise(await anna.call(createOperation, { body }));
  expect(await anna.balances()).toEqual({
    available: 6000,
    accounting: 10_000,
  });

  await eventually(payee.seen).toMatchObject({ transfers: 1 });
  bank.clock.advance(10_000);
  await bank.sweep();
  const current = () => anna.call(getOperation, { params: { id: sent.id } });
  return { anna, payee, body, prepared, sent, current };
}

function announce(reference: string, rejectReason: string | null) {
  const ids = {
    messageId: reference,
    transactionId: reference,
    endToEndId: reference,
  };
  const report = writeStatusReport(
    { ...ids, payerBic: 'LMPDITMMXXX', instant: true },
    rejectReason,
    {
      fromBic: 'SMLBIT22XXX',
      toBic: 'LMPDITMMXXX',
      at: bank.clock.now(),
    },
  );
  return bank.network.send('POST', deliverStatusReport.path, report, {
    'content-type': 'application/xml',
  });
}

test('at ten seconds the hold is released, and no other instant transfer may go', async () => {
  const { anna, body, prepared, sent, current } = await unansweredTransfer();

  expect(await current()).toMatchObject({
    status: 'pending',
    funds: 'released',
  });
  expect(await anna.balances()).toEqual({
    available: 10_000,
    accounting: 10_000,
  });
  expect(await anna.call(getInstantLimits)).toMatchObject({
    unansweredId: sent.id,
    sentTodayCents: 4000,
  });
  await expect(anna.call(createOperation, { body })).rejects.toMatchObject({
    code: 'instantUnanswered',
  });
  await expect(anna.authorise(prepared)).rejects.toMatchObject({
    code: 'instantUnanswered',
  });

  const standard = await transferRequest(anna, await newPayee(bank), {
    kind: 'transfer',
  });
  expect(await anna.pay(standard)).toMatchObject({ status: 'executed' });
});

test('a late acceptance debits, past the overdraft if need be', async () => {
  const { anna, payee, sent } = await unansweredTransfer();
  await anna.book(-9000);
  bank.clock.advance(60_000);

  expect(await anna.settled(sent)).toMatchObject({ status: 'executed' });
  expect(await anna.balances()).toEqual({
    available: -3000,
    accounting: -3000,
  });
  expect(await payee.seen()).toMatchObject({
    receivedCents: 4000,
    transfers: 1,
  });
});

test('a late rejection debits nothing, and lets instant transfers go again', async () => {
  const { anna, sent } = await unansweredTransfer({ outcome: 'reject' });
  bank.clock.advance(60_000);

  expect(await anna.settled(sent)).toMatchObject({
    status: 'rejected',
    reason: 'AC04',
  });
  expect(await anna.balances()).toEqual({
    available: 10_000,
    accounting: 10_000,
  });
  expect(
    await anna.pay(await transferRequest(anna, await newPayee(bank))),
  ).toMatchObject({ status: 'executed' });
});

test('a silent bank is asked again and again, and never sent the transfer twice', async () => {
  const { payee } = await unansweredTransfer();
  await eventually(
    async () => (await payee.seen()).statusRequests,
  ).toBeGreaterThanOrEqual(2);
  expect(await payee.seen()).toMatchObject({ transfers: 1 });
});

test('an answer that comes unasked settles the transfer, once', async () => {
  const { anna, sent, current } = await unansweredTransfer();

  for (const undecided of ['AG09', 'AM05'])
    await announce(sent.reference, undecided);
  expect(await current()).toMatchObject({ status: 'pending' });

  const replies = await Promise.all([
    announce(sent.reference, null),
    announce(sent.reference, null),
  ]);
  expect(replies).toMatchObject([{ status: 204 }, { status: 204 }]);
  expect(await current()).toMatchObject({ status: 'executed' });
  expect(await anna.balances()).toEqual({ available: 6000, accounting: 6000 });
});

test('an answer about a transfer that never left is refused', async () => {
  const anna = await bank.newCustomer();
  const body = await transferRequest(anna, await newPayee(bank), {
    kind: 'transfer',
    executionDate: '2027-02-01',
  });
  const scheduled = await anna.authorise(
    await anna.call(createOperation, { body }),
  );
  expect(await announce(scheduled.reference, null)).toMatchObject({
    status: 404,
  });
});

test.each([
  ['never arrives', { mode: 'down' }, 1],
  ['loses its reply', { mode: 'lostReply' }, 1],
  ['gets a garbled reply', { mode: 'garbled' }, 1],
  [
    'arrives after "never received" was answered',
    { mode: 'slow', delayMs: 7000 },
    2,
  ],
])(
  'a first pacs.008 that %s is paid exactly once',
  async (_fate, fault, transfers) => {
    const anna = await bank.newCustomer({ balanceCents: 10_000 });
    const payee = await newPayee(bank);
    // Earlier tests' transfers must end first, or asking about them would use the fault up.
    bank.clock.advance(60_000);
    await eventually(() =>
      bank.db.run(
        "select from operations where status = 'pending' and attempts > 0",
      ),
    ).toBe(0);
    await bank.simulator.put('/faults/clearing', { ...fault, times: 1 });

    expect(await anna.pay(await transferRequest(anna, payee))).toMatchObject({
      status: 'executed',
    });
    await eventually(payee.seen).toMatchObject({
      receivedCents: 4000,
      transfers,
    });
    expect(await anna.balances()).toEqual({
      available: 6000,
      accounting: 6000,
    });
  },
);

test('a transfer that could not leave in time is rejected by clearing, not paid late', async () => {
  const anna = await bank.newCustomer({ balanceCents: 10_000 });
  const body = await transferRequest(anna, await newPayee(bank));
  await bank.simulator.put('/faults/clearing', { mode: 'down' });
  const sent = await anna.authorise(await anna.call(createOperation, { body }));
  bank.clock.advance(180_000);
  await bank.simulator.put('/faults/clearing', {});

  expect(await anna.settled(sent)).toMatchObject({
    status: 'rejected',
    reason: 'AB06',
  });
  expect(await anna.balances()).toEqual({
    available: 10_000,
    accounting: 10_000,
  });
});
