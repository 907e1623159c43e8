import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { signMandate } from '../../dev/testing/bills';
import { createAccount } from '../../domain/accounts/backoffice';
import {
  getMandate,
  listMandates,
  revokeMandate,
} from '../../domain/collections/api';
import { collectDirectDebit } from '../../domain/collections/backoffice';

const bank = bankForTests();

async function withMandate() {
  const anna = await bank.newCustomer();
  const params = { id: (await signMandate(bank, anna)).id };
  const collect = (amountCents, idempotencyKey?) =>
    bank.backoffice.call(collectDirectDebit, {
      params,
      idempotencyKey,
      body: { amountCents, description: 'Bolletta' },
    });
  return { anna, params, collect };
}

test('a debit is collected once, however often it is presented', async () => {
  const { anna, params, collect } = await withMandate();
  const [first, second] = await Promise.all([
    collect(4_000, 'march-bill'),
    collect(4_000, 'march-bill'),
  ]);

  expect(second).toEqual(first);
  expect((await anna.call(getMandate, { params })).debits).toEqual([first]);
  expect(await anna.balances()).toEqual({
    available: 96_000,
    accounting: 96_000,
  });
  await expect(collect(4_001, 'march-bill')).rejects.toMatchObject({
    code: 'idempotencyConflict',
  });
});

test('a debit without funds or against a revoked mandate is refused, and shown', async () => {
  const { anna, params, collect } = await withMandate();
  await expect(collect(100_001)).rejects.toMatchObject({
    code: 'insufficientFunds',
  });
  const revoked = await anna.call(revokeMandate, { params });
  await expect(collect(4_000)).rejects.toMatchObject({
    code: 'mandateRevoked',
  });

  expect(await anna.call(revokeMandate, { params })).toEqual(revoked);
  expect(await anna.call(getMandate, { params })).toMatchObject({
    status: 'revoked',
    debits: [{ refusal: 'mandateRevoked' }, { refusal: 'insufficientFunds' }],
  });
  expect((await anna.balances()).available).toBe(100_000);
});

test('nobody else sees or revokes a mandate', async () => {
  const { anna, params } = await withMandate();
  const luca = await bank.newCustomer();
  for (const endpoint of [getMandate, revokeMandate])
    await expect(luca.call(endpoint, { params })).rejects.toMatchObject({
      status: 404,
    });
  expect((await luca.call(listMandates)).items).toEqual([]);
  expect((await anna.call(listMandates)).items).toMatchObject([
    { status: 'active' },
  ]);
});

test('no creditor can draw on a time deposit', async () => {
  const anna = await bank.newCustomer();
  const deposit = await bank.backoffice.call(createAccount, {
    body: { customerId: anna.id, type: 'timeDeposit' },
  });
  await expect(
    signMandate(bank, { ...anna, accountId: deposit.id }),
  ).rejects.toMatchObject({ code: 'accountCannotPay' });
});
