import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { jamRow } from '../../dev/testing/jamRow';
import { newPayee } from '../../dev/testing/newPayee';
import { transferRequest } from '../../dev/transferRequest';
import {
  cancelOperation,
  createOperation,
  getOperation,
} from '../../domain/payments/api';
import { returnTransfer } from '../../domain/transfers/backoffice';

const bank = bankForTests({ now: '2027-03-01T09:00:00Z' });

async function ordered(at: string, executionDate?: string) {
  bank.clock.set(at);
  const anna = await bank.newCustomer({ balanceCents: 10_000 });
  const payee = await newPayee(bank);
  const body = await transferRequest(anna, payee, {
    kind: 'transfer',
    executionDate,
  });
  const transfer = await anna.authorise(
    await anna.call(createOperation, { body }),
  );

  async function outcomeAt(moment: string) {
    bank.clock.set(moment);
    await Promise.all([bank.sweep(), bank.sweep(), anna.signIn()]);
    return anna.settled(transfer);
  }
  return { anna, payee, transfer, outcomeAt };
}

test('before the cut-off it leaves the same day', async () => {
  const { anna, payee, transfer } = await ordered('2027-03-01T17:25:00+01:00');
  expect(await anna.settled(transfer)).toMatchObject({
    status: 'executed',
    executionDate: '2027-03-01',
  });
  expect(await payee.seen()).toMatchObject({ receivedCents: 4000 });
});

test('after the cut-off the money is held, over Easter, until the next working day', async () => {
  const { anna, payee, transfer, outcomeAt } = await ordered(
    '2027-03-25T17:30:00+01:00',
  );
  expect(transfer).toMatchObject({
    status: 'pending',
    executionDate: '2027-03-30',
  });
  expect(await anna.balances()).toEqual({
    available: 6000,
    accounting: 10_000,
  });
  expect(await payee.seen()).toMatchObject({ receivedCents: 0 });

  expect(await outcomeAt('2027-03-30T00:01:00+02:00')).toMatchObject({
    status: 'executed',
  });
  expect(await payee.seen()).toMatchObject({ receivedCents: 4000 });
});

test('one that is held over the weekend can be cancelled, until it leaves', async () => {
  const kept = await ordered('2027-03-05T19:00:00+01:00');
  const { anna, payee, transfer, outcomeAt } = await ordered(
    '2027-03-05T19:00:00+01:00',
  );
  await anna.call(cancelOperation, { params: { id: transfer.id } });
  expect(await anna.balances()).toEqual({
    available: 10_000,
    accounting: 10_000,
  });

  const monday = '2027-03-08T00:01:00+01:00';
  expect(await outcomeAt(monday)).toMatchObject({ reason: 'cancelled' });
  expect(await payee.seen()).toMatchObject({ transfers: 0 });
  await kept.anna.signIn();
  await expect(
    kept.anna.call(cancelOperation, { params: { id: kept.transfer.id } }),
  ).rejects.toMatchObject({ code: 'operationNotCancellable' });
  expect(await kept.outcomeAt(monday)).toMatchObject({ status: 'executed' });
});

test('a scheduled transfer that cannot be started holds up no other', async () => {
  const stuck = await ordered('2027-03-09T09:00:00Z', '2027-03-11');
  const next = await ordered('2027-03-09T10:00:00Z', '2027-03-11');
  const mend = await jamRow(bank, 'operations', 'id', stuck.transfer.id);

  const itsDay = '2027-03-11T09:00:00Z';
  expect(await next.outcomeAt(itsDay)).toMatchObject({ status: 'executed' });
  await mend();
  expect(await stuck.outcomeAt(itsDay)).toMatchObject({ status: 'executed' });
});

test('a future-dated transfer holds nothing, and runs once even if its day was missed', async () => {
  const { anna, payee, transfer, outcomeAt } = await ordered(
    '2027-04-01T09:00:00Z',
    '2027-04-10',
  );
  expect(transfer).toMatchObject({
    funds: 'untouched',
    executionDate: '2027-04-12',
  });
  expect(await anna.balances()).toEqual({
    available: 10_000,
    accounting: 10_000,
  });

  expect(await outcomeAt('2027-04-15T09:00:00Z')).toMatchObject({
    status: 'executed',
  });
  expect(await anna.balances()).toEqual({ available: 6000, accounting: 6000 });
  expect(await payee.seen()).toMatchObject({
    receivedCents: 4000,
    transfers: 1,
  });
});

test('it fails visibly if funds are short on its day', async () => {
  const { anna, payee, outcomeAt } = await ordered(
    '2027-05-03T09:00:00Z',
    '2027-05-05',
  );
  await anna.book(-7000);
  expect(await outcomeAt('2027-05-05T09:00:00Z')).toMatchObject({
    status: 'failed',
    reason: 'insufficientFunds',
  });
  expect(await payee.seen()).toMatchObject({ transfers: 0 });
});

test('a cancelled one never leaves, and cannot be returned', async () => {
  const { anna, payee, transfer, outcomeAt } = await ordered(
    '2027-05-10T09:00:00Z',
    '2027-05-12',
  );
  await anna.call(cancelOperation, { params: { id: transfer.id } });

  expect(await outcomeAt('2027-05-13T09:00:00Z')).toMatchObject({
    status: 'rejected',
    reason: 'cancelled',
  });
  expect(await payee.seen()).toMatchObject({ transfers: 0 });
  await expect(
    bank.backoffice.call(returnTransfer, {
      body: { reference: transfer.reference, reason: 'AC04' },
    }),
  ).rejects.toMatchObject({ status: 404 });
});

test('dates go up to a year ahead', async () => {
  expect(
    (await ordered('2027-06-07T09:00:00Z', '2028-06-07')).transfer,
  ).toMatchObject({ executionDate: '2028-06-07' });
  await expect(
    ordered('2027-06-07T09:00:00Z', '2028-06-08'),
  ).rejects.toMatchObject({ code: 'dateTooFar' });
});

test('a transfer that is sent back is credited once, and shown on its operation', async () => {
  const { anna, transfer } = await ordered('2027-06-08T09:00:00Z');
  const { id, reference } = await anna.settled(transfer);

  await Promise.all(
    [1, 2, 3].map(() =>
      bank.simulator.post('/returns', { reference, reason: 'AC04' }),
    ),
  );
  expect(await anna.call(getOperation, { params: { id } })).toMatchObject({
    returnedAt: expect.any(String),
    returnReason: 'AC04',
  });
  expect(await anna.balances()).toEqual({
    available: 10_000,
    accounting: 10_000,
  });
});

test('a rejected transfer cannot be returned', async () => {
  const anna = await bank.newCustomer();
  const { reference } = await anna.pay(
    await transferRequest(anna, await newPayee(bank, { outcome: 'reject' })),
  );
  await expect(
    bank.backoffice.call(returnTransfer, {
      body: { reference, reason: 'AC04' },
    }),
  ).rejects.toMatchObject({
    code: 'transferNotReturnable',
  });
});
