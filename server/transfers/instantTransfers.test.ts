import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { newPayee } from '../../dev/testing/newPayee';
import { transferRequest } from '../../dev/transferRequest';
import { createAccount } from '../../domain/accounts/backoffice';
import { italianIban } from '../../domain/identifiers/iban';
import { createOperation } from '../../domain/payments/api';
import { inGroupsOfFour } from '../../domain/text';
import { listRecentPayees } from '../../domain/transfers/api';

// Christmas Day, which instant transfers ignore.
const bank = bankForTests({ now: '2027-12-25T09:00:00Z' });

const legsOf = ({ id }: { id: string }) =>
  bank.db.all(
    'select account_id, amount_cents, category from entries where posting_key = $1 order by leg',
    [`operation:${id}`],
  );

test('sends what Review showed, in SEPA’s characters', async () => {
  const anna = await bank.newCustomer({ balanceCents: 10_000 });
  const payee = await newPayee(bank, { holders: ['Jörg Weiß & Söhne'] });
  const typed = { ...payee, iban: inGroupsOfFour(payee.iban).toLowerCase() };

  expect(
    await anna.pay(
      await transferRequest(anna, typed, {
        purpose: 'Caffè <3 l’altro ieri: 40€',
      }),
    ),
  ).toMatchObject({
    status: 'executed',
    executionDate: '2027-12-25',
    payload: {
      payeeName: 'Jorg Weiss + Sohne',
      iban: payee.iban,
      purpose: "Caffe .3 l'altro ieri: 40E",
    },
  });
  expect((await anna.lastSms()).text).toContain(
    `40,00 EUR a Jorg Weiss + Sohne (${payee.iban})`,
  );
  expect(await anna.balances()).toEqual({ available: 6000, accounting: 6000 });
  expect(await payee.seen()).toMatchObject({
    receivedCents: 4000,
    transfers: 1,
  });
});

test.each([
  ['AC04', 'AC04'],
  ['ZZ99', 'MS03'],
])(
  'a rejection with %s gives the money back, with the reason %s',
  async (code, reason) => {
    const anna = await bank.newCustomer({ balanceCents: 10_000 });
    const payee = await newPayee(bank, { outcome: 'reject', reason: code });

    expect(await anna.pay(await transferRequest(anna, payee))).toMatchObject({
      status: 'rejected',
      reason,
    });
    expect(await anna.balances()).toEqual({
      available: 10_000,
      accounting: 10_000,
    });
  },
);

test('a bank out of instant reach takes a standard transfer on the same check', async () => {
  const anna = await bank.newCustomer();
  const body = await transferRequest(
    anna,
    await newPayee(bank, { instantReachable: false }),
  );

  await expect(anna.call(createOperation, { body })).rejects.toMatchObject({
    code: 'instantUnreachable',
  });
  expect(
    await anna.call(createOperation, { body: { ...body, kind: 'transfer' } }),
  ).toMatchObject({ status: 'awaitingAuth' });
});

test('the cap is 15,000 EUR, and an instant transfer takes no later date', async () => {
  const anna = await bank.newCustomer({ balanceCents: 2_000_000 });
  const body = await transferRequest(anna, await newPayee(bank), {
    amountCents: 1_500_000,
  });

  await expect(
    anna.pay({ ...body, amountCents: 1_500_001 }),
  ).rejects.toMatchObject({ code: 'transferCapExceeded' });
  await expect(
    anna.pay({ ...body, executionDate: '2027-12-28' }),
  ).rejects.toMatchObject({ code: 'dateNotAllowed' });
  expect(await anna.pay(body)).toMatchObject({ status: 'executed' });
});

test('a transfer to another customer, or to one’s own account, is one posting', async () => {
  const anna = await bank.newCustomer();
  const ugo = await bank.newCustomer({ fullName: 'Ugo Re', balanceCents: 0 });
  const savings = await bank.backoffice.call(createAccount, {
    body: { customerId: anna.id, type: 'current' },
  });
  const debit = {
    accountId: anna.accountId,
    amountCents: -4000,
    category: 'transfers',
  };

  const toUgo = await anna.pay(
    await transferRequest(anna, { name: 'Ugo Re', iban: ugo.iban }),
  );
  expect(await legsOf(toUgo)).toEqual([
    debit,
    { accountId: ugo.accountId, amountCents: 4000, category: 'income' },
  ]);
  expect(await ugo.balances()).toEqual({ available: 4000, accounting: 4000 });

  const toSelf = await anna.pay(
    await transferRequest(anna, { name: anna.fullName, iban: savings.iban }),
  );
  expect(await legsOf(toSelf)).toEqual([
    debit,
    { accountId: savings.id, amountCents: 4000, category: 'transfers' },
  ]);
});

test('no money goes to the paying account, a time deposit or an account that does not exist', async () => {
  const anna = await bank.newCustomer({ balanceCents: 10_000 });
  const deposit = await bank.backoffice.call(createAccount, {
    body: { customerId: anna.id, type: 'timeDeposit' },
  });
  const payTo = async (iban: string) =>
    anna.pay(
      await transferRequest(
        anna,
        { name: anna.fullName, iban },
        { warningAcknowledged: true },
      ),
    );

  await expect(payTo(anna.iban)).rejects.toMatchObject({
    fields: { 'payload.iban': 'sameAccount' },
  });
  expect(await payTo(deposit.iban)).toMatchObject({
    status: 'rejected',
    reason: 'AG01',
  });
  expect(
    await payTo(italianIban({ abi: '09999', cab: '01600', accountNumber: 1 })),
  ).toMatchObject({
    vopResult: 'unavailable',
    reason: 'AC01',
  });
  expect(await anna.balances()).toEqual({
    available: 10_000,
    accounting: 10_000,
  });
});

test('paid payees are offered again, and the same amount again draws a warning', async () => {
  const anna = await bank.newCustomer();
  const [first, second] = [
    await newPayee(bank),
    await newPayee(bank, { holders: ['Ugo Re'] }),
  ];
  const pay = async (payee: typeof first) =>
    anna.pay(await transferRequest(anna, payee));

  const earlier = await pay(first);
  expect(await pay(second)).toMatchObject({ similarPaymentAt: null });
  expect(await pay(first)).toMatchObject({
    similarPaymentAt: earlier.authorisedAt,
  });
  await pay(await newPayee(bank, { outcome: 'reject' }));

  expect((await anna.call(listRecentPayees)).items).toMatchObject([
    { name: first.name, iban: first.iban },
    { name: 'Ugo Re', iban: second.iban },
  ]);
});

test('one that the payee’s bank takes for a duplicate ends, and is not asked about for ever', async () => {
  const anna = await bank.newCustomer({ balanceCents: 10_000 });
  const payee = await newPayee(bank, { outcome: 'reject', reason: 'AM05' });
  expect(await anna.pay(await transferRequest(anna, payee))).toMatchObject({
    status: 'rejected',
    reason: 'AM05',
  });
  expect(await payee.seen()).toMatchObject({ transfers: 1, statusRequests: 1 });
  expect(await anna.balances()).toEqual({
    available: 10_000,
    accounting: 10_000,
  });
});
