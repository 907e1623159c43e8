import { expect, test } from 'vitest';
import {
  CLOSED_POSTAL_ACCOUNT,
  SAMPLE_NOTICES,
  TOWN,
} from '../../dev/simulator/sampleNotices';
import { bankForTests } from '../../dev/testing/bankForTests';
import { createOperation } from '../../domain/payments/api';
import { lookUpNotice } from '../../domain/slips/api';
import { withCheckDigits } from '../../domain/slips/slipCodes';

const bank = bankForTests({ now: '2027-03-10T09:00:00Z' });
const { wasteTax, schoolMeals, water, membership, mav, rav } = SAMPLE_NOTICES;

const typed = { payeeName: 'Coro Alpino', reason: 'Quota' };
const arrow = {
  ...typed,
  paymentCode: '000000000202700041826',
  iban: 'IT60 X054 2811 1010 0000 0123 456',
  amountCin: 'k',
  middleCin: '4',
  overallCin: 'B',
  exemptionCode: '1',
};

let serial = 1000;
async function issueNotice() {
  const code = withCheckDigits(`302000000000${++serial}`);
  await bank.simulator.put(`/notices/${code}`, { amountCents: 5_000 });
  return code;
}

const cbill = ({ accountId }, code, creditorCode = TOWN.taxCode) => ({
  accountId,
  kind: 'cbill',
  amountCents: 5_000,
  payload: { creditorCode, code },
});

const booked = ({ reference }) =>
  bank.simulator.books.filter(entry => entry.reference === reference);

test.each([
  [
    'cbill',
    { creditorCode: 'a7v21', code: wasteTax.code },
    18_400,
    100,
    TOWN.payee,
  ],
  ['mav', { code: `0${mav.code}` }, 24_500, 0, mav.payee],
  ['rav', { code: rav.code }, 5_712, 0, rav.payee],
  [
    'postalSlip',
    { postalAccount: '58310442', code: water.code },
    6_835,
    150,
    water.payee,
  ],
  [
    'postalSlip',
    { postalAccount: '73902216', code: membership.code },
    2_000,
    150,
    membership.payee,
  ],
  [
    'postalSlip',
    { ...typed, postalAccount: '4471' },
    3_000,
    150,
    'Coro Alpino',
  ],
  ['arrowSlip', arrow, 9_900, 50, 'Coro Alpino'],
])(
  'pays a %s %j with its fee',
  async (kind, payload, amountCents, feeCents, payee) => {
    const anna = await bank.newCustomer();
    const paid = await anna.pay({
      accountId: anna.accountId,
      kind,
      payload,
      amountCents,
    });

    expect(paid).toMatchObject({
      status: 'executed',
      payee,
      feeCents,
      providerReference: expect.any(String),
    });
    expect(booked(paid)).toMatchObject([{ gateway: 'billers', amountCents }]);
    expect((await anna.balances()).accounting).toBe(
      100_000 - amountCents - feeCents,
    );
  },
);

test('a look-up gives the payee, reason, due date and current amount', async () => {
  const anna = await bank.newCustomer();
  expect(
    await anna.call(lookUpNotice, { body: cbill(anna, schoolMeals.code) }),
  ).toMatchObject({
    status: 'due',
    notice: {
      payee: TOWN.payee,
      reason: schoolMeals.reason,
      dueDate: '2027-03-22',
      amountCents: 7_250,
    },
  });
});

test.each([
  ['unknown', { code: 'noticeUnknown' }],
  ['expired', { code: 'noticeExpired' }],
  ['paid', { code: 'alreadyPaid' }],
  ['raisedFine', { code: 'amountChanged', dueCents: 4_200 }],
])('refuses to prepare the %s notice', async (sample, problem) => {
  const anna = await bank.newCustomer();
  await expect(
    anna.pay(cbill(anna, SAMPLE_NOTICES[sample].code)),
  ).rejects.toMatchObject(problem);
});

test('of two phones paying one notice at once, by different codes, one succeeds', async () => {
  const code = await issueNotice();
  const phones = await Promise.all(
    [TOWN.taxCode, TOWN.cbillCode].map(async creditorCode => {
      const customer = await bank.newCustomer();
      const body = cbill(customer, code, creditorCode);
      return {
        customer,
        operation: await customer.call(createOperation, { body }),
      };
    }),
  );
  const endings = await Promise.all(
    phones.map(({ customer, operation }) =>
      customer
        .authorise(operation)
        .then(customer.settled)
        .then(
          ({ status }) => status,
          error => error.code,
        ),
    ),
  );
  expect(endings.sort()).toEqual(['alreadyPaid', 'executed']);
  expect(phones.flatMap(({ operation }) => booked(operation))).toHaveLength(1);
});

test('an arrow slip is paid once, and a second blank slip only draws a warning', async () => {
  const anna = await bank.newCustomer();
  const pay = (kind, payload) =>
    anna.pay({ accountId: anna.accountId, kind, payload, amountCents: 100 });
  const slip = { ...arrow, paymentCode: '1'.repeat(21) };
  await pay('arrowSlip', slip);
  await expect(pay('arrowSlip', slip)).rejects.toMatchObject({
    code: 'alreadyPaid',
  });

  const blank = { ...typed, postalAccount: '4471' };
  const { authorisedAt } = await pay('postalSlip', blank);
  expect(await pay('postalSlip', blank)).toMatchObject({
    status: 'executed',
    similarPaymentAt: authorisedAt,
  });
});

test('an amount that changes after Review frees the money and the notice', async () => {
  const [anna, code] = [await bank.newCustomer(), await issueNotice()];
  const operation = await anna.call(createOperation, {
    body: cbill(anna, code),
  });
  await bank.simulator.put(`/notices/${code}`, { amountCents: 5_500 });

  expect(await anna.settled(await anna.authorise(operation))).toMatchObject({
    status: 'rejected',
    reason: 'amountChanged',
  });
  expect((await anna.balances()).available).toBe(100_000);
  expect(
    await anna.pay({ ...cbill(anna, code), amountCents: 5_500 }),
  ).toMatchObject({ status: 'executed' });
});

test('a blank slip to a closed account is turned down', async () => {
  const { pay, accountId } = await bank.newCustomer();
  const payload = { ...typed, postalAccount: CLOSED_POSTAL_ACCOUNT };
  expect(
    await pay({ accountId, kind: 'postalSlip', payload, amountCents: 100 }),
  ).toMatchObject({
    status: 'rejected',
    reason: 'unknown',
  });
});

test('a lost answer is asked for again, and the biller is paid once', async () => {
  const [anna, code] = [await bank.newCustomer(), await issueNotice()];
  const operation = await anna.call(createOperation, {
    body: cbill(anna, code),
  });
  await bank.simulator.put('/faults/billers', { mode: 'lostReply', times: 1 });

  expect(await anna.settled(await anna.authorise(operation))).toMatchObject({
    status: 'executed',
  });
  expect(booked(operation)).toHaveLength(1);
});

test('look-ups fail clearly when the billers are down or asked too often', async () => {
  const anna = await bank.newCustomer();
  const lookUp = () =>
    anna.call(lookUpNotice, { body: cbill(anna, schoolMeals.code) });
  await bank.simulator.put('/faults/billers', { mode: 'down', times: 1 });
  await expect(lookUp()).rejects.toMatchObject({ code: 'serviceUnavailable' });

  await Promise.all(Array.from({ length: 29 }, lookUp));
  await expect(lookUp()).rejects.toMatchObject({ code: 'tooManyRequests' });
});
