import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { paymentRequest } from '../../dev/testing/paymentRequests';
import { wrongProof } from '../../dev/testing/wrongProof';
import { transferRequest } from '../../dev/transferRequest';
import {
  authoriseOperation,
  createOperation,
  getLimits,
} from '../../domain/payments/api';

const bank = bankForTests({ now: '2027-03-10T08:00:00Z' });

const times = (count, make) => Array.from({ length: count }, make);
const tax = (customer, cents) => paymentRequest(bank, customer, 'f24', cents);

async function tally(attempts) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(attempts)) {
    const ending = reason?.code ?? 'accepted';
    counts[ending] = (counts[ending] ?? 0) + 1;
  }
  return counts;
}

/** A payment with its code in hand. */
async function arm(customer, body) {
  const params = await customer.call(createOperation, { body });
  const proof = await customer.requestCode(params);
  return {
    proof,
    fire: (body = proof) => customer.call(authoriseOperation, { params, body }),
  };
}

async function armMany(count, customer, makeBody) {
  const armed = [];
  while (armed.length < count)
    armed.push(await arm(customer, await makeBody()));
  return armed;
}

test('parallel payments cannot overspend one balance', async () => {
  const anna = await bank.newCustomer({ balanceCents: 10_000 });
  const armed = await armMany(10, anna, () => tax(anna, 3000));
  expect(await tally(armed.map(({ fire }) => fire()))).toEqual({
    accepted: 3,
    insufficientFunds: 7,
  });
  await expect
    .poll(anna.balances)
    .toEqual({ available: 1000, accounting: 1000 });
});

test('parallel payments cannot pass the daily cap', async () => {
  const anna = await bank.newCustomer({ balanceCents: 20_000_000 });
  const armed = await armMany(10, anna, () => tax(anna, 700_000));
  expect(await tally(armed.map(({ fire }) => fire()))).toEqual({
    accepted: 4,
    dailyCapExceeded: 6,
  });
});

test('one key makes one payment, and is refused with another body', async () => {
  const anna = await bank.newCustomer();
  const input = { body: await tax(anna, 1000), idempotencyKey: 'only-once' };
  const answers = await Promise.all(
    times(12, () => anna.call(createOperation, input)),
  );
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);

  await anna.settled(await anna.authorise(answers[0]));
  expect(await anna.call(createOperation, input)).toMatchObject({
    id: answers[0].id,
    status: 'executed',
  });
  await expect(
    anna.call(createOperation, { ...input, body: await tax(anna, 1001) }),
  ).rejects.toMatchObject({ code: 'idempotencyConflict' });
});

test('one code pays once, and only for its own payment', async () => {
  const anna = await bank.newCustomer();
  const [own, other] = await armMany(2, anna, () => tax(anna, 1000));
  await expect(other.fire(own.proof)).rejects.toMatchObject({
    code: 'challengeInvalid',
  });
  await expect(
    other.fire({ ...other.proof, code: own.proof.code }),
  ).rejects.toMatchObject({ code: 'wrongCode' });

  expect(await tally(times(10, () => own.fire()))).toMatchObject({
    accepted: 1,
  });
  await expect
    .poll(anna.balances)
    .toEqual({ available: 99_000, accounting: 99_000 });
});

test('parallel wrong codes get three tries on one payment, and five in all', async () => {
  const anna = await bank.newCustomer();
  const [first, second, third] = await armMany(3, anna, () => tax(anna, 1000));
  const guess = ({ fire, proof }) =>
    tally(times(10, () => fire(wrongProof(proof))));

  expect(await guess(first)).toMatchObject({
    wrongCode: 2,
    tooManyWrongCodes: 1,
  });
  expect(await guess(second)).toMatchObject({ wrongCode: 1, locked: 1 });
  await expect(third.fire()).rejects.toMatchObject({ code: 'locked' });
});

test('two customers pay each other at once', async () => {
  const [anna, bruno] = [await bank.newCustomer(), await bank.newCustomer()];
  const towards = (payer, { fullName: name, iban }, amountCents) =>
    armMany(12, payer, () =>
      transferRequest(payer, { name, iban }, { amountCents }),
    );
  const [there, back] = [
    await towards(anna, bruno, 300),
    await towards(bruno, anna, 200),
  ];

  const fired = there.flatMap((payment, index) => [
    payment.fire(),
    back[index].fire(),
  ]);
  expect(await tally(fired)).toEqual({ accepted: 24 });
  await expect
    .poll(anna.balances)
    .toEqual({ available: 98_800, accounting: 98_800 });
  await expect
    .poll(bruno.balances)
    .toEqual({ available: 101_200, accounting: 101_200 });
  // A deadlock would show as a second attempt.
  expect(await bank.db.run('select from operations where attempts > 1')).toBe(
    0,
  );
});

test.each([
  [
    'an ordinary night',
    '2027-03-11T00:00:05+01:00',
    '2027-03-12T00:00:00+01:00',
  ],
  [
    'the day clocks go forward',
    '2027-03-28T00:00:05+01:00',
    '2027-03-29T00:00:00+02:00',
  ],
  [
    'the day clocks go back',
    '2027-10-31T00:00:05+02:00',
    '2027-11-01T00:00:00+01:00',
  ],
])(
  "the cap runs from Rome's midnight to the next: %s",
  async (_name, morning, midnight) => {
    bank.clock.set(morning);
    const anna = await bank.newCustomer({ balanceCents: 9_000_000 });
    const slip = () => paymentRequest(bank, anna, 'mav', 1_000_000);
    await anna.pay(await slip());
    await anna.pay(await slip());

    bank.clock.set(new Date(Date.parse(midnight) - 60_000));
    await anna.signIn();
    const [last, tooMany] = await armMany(2, anna, slip);
    await last.fire();
    await expect(tooMany.fire()).rejects.toMatchObject({
      code: 'dailyCapExceeded',
    });

    bank.clock.set(midnight);
    expect(await tooMany.fire()).toMatchObject({
      executionDate: midnight.slice(0, 10),
    });
    expect(await anna.call(getLimits)).toMatchObject({
      spentTodayCents: 1_000_000,
    });
  },
);
