import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { paymentRequest } from '../../dev/testing/paymentRequests';
import { wrongProof } from '../../dev/testing/wrongProof';
import { createAccount } from '../../domain/accounts/backoffice';
import { MINUTE_MS } from '../../domain/calendar/days';
import {
  authoriseOperation,
  createOperation,
  getLimits,
  getOperation,
} from '../../domain/payments/api';
import { FEE_CENTS } from '../../domain/payments/fees';
import {
  OPERATION_KINDS,
  operationSchema,
} from '../../domain/payments/operation';

const bank = bankForTests({ now: '2027-03-10T08:00:00Z' });

const prepare = async (customer, amountCents, changes = {}, kind = 'f24') =>
  customer.call(createOperation, {
    body: {
      ...(await paymentRequest(bank, customer, kind, amountCents)),
      ...changes,
    },
  });

test.each(OPERATION_KINDS)(
  '%s is paid, and debited with its fee',
  async kind => {
    const anna = await bank.newCustomer();
    const paid = await anna.pay(await paymentRequest(bank, anna, kind));

    expect(paid).toMatchObject({ kind, status: 'executed', funds: 'booked' });
    expect(operationSchema.isValidSync(paid, { strict: true })).toBe(true);
    const left = 100_000 - paid.amountCents - FEE_CENTS[kind];
    expect(await anna.balances()).toEqual({
      available: left,
      accounting: left,
    });
  },
);

test('the SMS names the amount and the payee', async () => {
  const anna = await bank.newCustomer({
    language: 'en',
    balanceCents: 200_000,
  });
  await anna.requestCode(await prepare(anna, 123_456, {}, 'transfer'));
  expect((await anna.lastSms()).text).toMatch(
    /pay 1,234.56 EUR to Ilaria Montanari/,
  );
});

test('funds are the balance and the overdraft, and must cover the fee too', async () => {
  const anna = await bank.newCustomer({
    balanceCents: 1000,
    overdraftCents: 500,
  });
  const most = 1500 - FEE_CENTS.postalSlip;
  await expect(prepare(anna, most + 1, {}, 'postalSlip')).rejects.toMatchObject(
    {
      fields: { amountCents: 'insufficientFunds' },
      remainingCents: 1500,
    },
  );
  await anna.authorise(await prepare(anna, most, {}, 'postalSlip'));
  expect((await anna.balances()).available).toBe(-500);
});

test('the daily cap says what remains', async () => {
  const anna = await bank.newCustomer({ balanceCents: 9_000_000 });
  await anna.authorise(await prepare(anna, 2_999_000));
  expect(await anna.call(getLimits)).toMatchObject({
    remainingTodayCents: 1000,
  });
  await expect(prepare(anna, 1001)).rejects.toMatchObject({
    code: 'dailyCapExceeded',
    limitCents: 3_000_000,
    remainingCents: 1000,
  });
});

test.each([
  ['f24', '2027-03-09', 'dateInPast'],
  ['f24', '2028-03-11', 'dateTooFar'],
  ['topUp', '2027-03-11', 'dateNotAllowed'],
])('%s on %s is refused', async (kind, executionDate, code) => {
  const anna = await bank.newCustomer();
  await expect(
    prepare(anna, 1000, { executionDate }, kind),
  ).rejects.toMatchObject({
    fields: { executionDate: code },
  });
});

test("nothing is paid from a time deposit, or from another customer's account", async () => {
  const [anna, bruno] = [await bank.newCustomer(), await bank.newCustomer()];
  const deposit = await bank.backoffice.call(createAccount, {
    body: { customerId: anna.id, type: 'timeDeposit' },
  });
  await expect(
    prepare(anna, 1, { accountId: deposit.id }),
  ).rejects.toMatchObject({ code: 'accountCannotPay' });
  await expect(
    prepare(anna, 1, { accountId: bruno.accountId }),
  ).rejects.toMatchObject({ status: 404 });
});

test('three wrong codes cancel a payment, whatever new codes are asked for', async () => {
  const anna = await bank.newCustomer();
  const params = await prepare(anna, 1000);
  const guess = async () =>
    anna.call(authoriseOperation, {
      params,
      body: wrongProof(await anna.requestCode(params)),
    });

  await expect(guess()).rejects.toMatchObject({
    code: 'wrongCode',
    triesLeft: 2,
  });
  await expect(guess()).rejects.toMatchObject({
    code: 'wrongCode',
    triesLeft: 1,
  });
  await expect(guess()).rejects.toMatchObject({ code: 'tooManyWrongCodes' });
  await expect(anna.authorise(params)).rejects.toMatchObject({
    code: 'operationNotOpen',
  });
  expect(await anna.call(getOperation, { params })).toMatchObject({
    status: 'rejected',
    reason: 'tooManyWrongCodes',
  });
});

test('a payment left for half an hour can no longer be authorised', async () => {
  const anna = await bank.newCustomer();
  const params = await prepare(anna, 1000);
  bank.clock.advance(31 * MINUTE_MS);
  await anna.signIn();
  await expect(anna.authorise(params)).rejects.toMatchObject({ status: 409 });
  await bank.sweep();
  expect(await anna.call(getOperation, { params })).toMatchObject({
    reason: 'notAuthorised',
  });
});
