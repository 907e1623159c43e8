import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { presentBill } from '../../dev/testing/bills';
import {
  listRibaBills,
  listUpcomingPayments,
  refuseRibaBill,
} from '../../domain/collections/api';
import { readRibaBill } from '../../domain/collections/backoffice';
import { authoriseOperation, createOperation } from '../../domain/payments/api';

const bank = bankForTests({ now: '2027-07-12T09:00:00Z' });

const request = ({ accountId }, bill) => ({
  accountId,
  kind: 'riba',
  amountCents: 1,
  payload: { billId: bill.id },
});
const refuse = (customer, { id }) =>
  customer.call(refuseRibaBill, { params: { id } });
const statusOf = async ({ id }) =>
  (await bank.backoffice.call(readRibaBill, { params: { id } })).status;

test('a bill is paid in full and once, and leaves Coming up', async () => {
  const anna = await bank.newCustomer();
  const bill = await presentBill(bank, anna);
  expect((await anna.call(listUpcomingPayments)).items).toMatchObject([
    { id: bill.id, kind: 'riba', date: '2027-07-15' },
  ]);

  const paid = await anna.pay(request(anna, bill));
  expect(paid).toMatchObject({
    status: 'executed',
    amountCents: 12_000,
    payee: 'Vivaio Zanon',
  });
  expect((await anna.call(listRibaBills)).items).toMatchObject([
    { status: 'paid', operationId: paid.id, unconfirmed: false },
  ]);
  expect((await anna.call(listUpcomingPayments)).items).toEqual([]);
  await expect(anna.pay(request(anna, bill))).rejects.toMatchObject({
    code: 'ribaPaid',
  });
  await expect(refuse(anna, bill)).rejects.toMatchObject({ code: 'ribaPaid' });
});

test('a bill is presented once, and only its debtor can act on it', async () => {
  const [anna, luca] = [await bank.newCustomer(), await bank.newCustomer()];
  const bill = await presentBill(bank, anna);
  await expect(
    presentBill(bank, anna, { number: bill.number }),
  ).rejects.toMatchObject({ code: 'alreadyExists' });
  await expect(luca.pay(request(luca, bill))).rejects.toMatchObject({
    status: 404,
  });
  await expect(refuse(luca, bill)).rejects.toMatchObject({ status: 404 });
});

test('a bill is due again if its payment is turned down', async () => {
  const anna = await bank.newCustomer();
  const bill = await presentBill(bank, anna);
  await bank.simulator.put(`/notices/${bill.number}`, { status: 'unknown' });
  expect(await anna.pay(request(anna, bill))).toMatchObject({
    status: 'rejected',
  });
  expect(await statusOf(bill)).toBe('due');
});

test.each([0, 4, 8, 16, 32])(
  'paying, and refusing %i ms later, have one winner',
  async delayMs => {
    const anna = await bank.newCustomer();
    const bill = await presentBill(bank, anna);
    const { id } = await anna.call(createOperation, {
      body: request(anna, bill),
    });
    const proof = await anna.requestCode({ id });

    const [payment, refusal] = await Promise.allSettled([
      anna
        .call(authoriseOperation, { params: { id }, body: proof })
        .then(anna.settled),
      sleep(delayMs).then(() => refuse(anna, bill)),
    ]);
    expect([
      ['paid', undefined, 'ribaPaid', 88_000],
      ['refused', 'ribaRefused', undefined, 100_000],
    ]).toContainEqual([
      await statusOf(bill),
      payment.reason?.code,
      refusal.reason?.code,
      (await anna.balances()).available,
    ]);
  },
);

test('a bill expires at midnight in Rome, even between Review and authorisation', async () => {
  bank.clock.set('2027-07-20T23:58:00+02:00');
  const anna = await bank.newCustomer();
  const dueToday = () => presentBill(bank, anna, { dueDate: '2027-07-20' });
  const [inTime, late] = [await dueToday(), await dueToday()];
  expect(await refuse(anna, inTime)).toMatchObject({ status: 'refused' });
  const operation = await anna.call(createOperation, {
    body: request(anna, late),
  });

  bank.clock.set('2027-07-21T00:00:00+02:00');
  await expect(anna.authorise(operation)).rejects.toMatchObject({
    code: 'ribaExpired',
  });
  await expect(refuse(anna, late)).rejects.toMatchObject({
    code: 'ribaExpired',
  });
  expect([await statusOf(inTime), await statusOf(late)]).toEqual([
    'refused',
    'expired',
  ]);
});
