import { beforeEach, describe, expect, test } from 'vitest';
import { publishOffers } from '../../dev/demo/offers';
import { applyAndSign, readyToSign } from '../../dev/signAsCustomer';
import { bankForTests } from '../../dev/testing/bankForTests';
import { jamRow } from '../../dev/testing/jamRow';
import { listAccounts } from '../../domain/accounts/api';
import { createOperation } from '../../domain/payments/api';
import {
  getApplication,
  saveApplication,
  signApplication,
} from '../../domain/products/api';
import { decideApplication } from '../../domain/products/backoffice';

const bank = bankForTests();
beforeEach(async () => {
  bank.clock.set('2027-01-31T10:00:00Z');
  await publishOffers(bank.backoffice);
});

const decide = ({ id }, decision, note = undefined) =>
  bank.backoffice.call(decideApplication, {
    params: { id },
    body: { decision, note },
  });

/** Sweeps three times at once, as three server processes would. */
async function balanceAt(moment, customer) {
  bank.clock.set(moment);
  await Promise.all([bank.sweep(), bank.sweep(), bank.sweep()]);
  await customer.signIn();
  return (await customer.balances()).accounting;
}

describe('a time deposit', () => {
  const termsFor = ({ accountId }) => ({
    accountId,
    amountCents: 1_000_000,
    months: 12,
  });

  test('that cannot be repaid holds up no other', async () => {
    async function saver() {
      const customer = await bank.newCustomer({ balanceCents: 1_000_000 });
      const signed = await applyAndSign(
        customer,
        'timeDeposit',
        termsFor(customer),
      );
      return { customer, deposit: await decide(signed, 'approved') };
    }
    const [stuck, next] = [await saver(), await saver()];
    const mend = await jamRow(
      bank,
      'deposits',
      'application_id',
      stuck.deposit.id,
    );

    const matured = '2028-02-01T10:00:00Z';
    const repaidCents = await balanceAt(matured, next.customer);
    expect(repaidCents).toBeGreaterThan(1_000_000);
    expect(await balanceAt(matured, stuck.customer)).toBe(0);
    await mend();
    expect(await balanceAt(matured, stuck.customer)).toBe(repaidCents);
  });

  test('is held from signing, cannot pay, and returns once with its net interest', async () => {
    const customer = await bank.newCustomer({ balanceCents: 1_200_000 });
    const signed = await applyAndSign(
      customer,
      'timeDeposit',
      termsFor(customer),
    );
    expect(await customer.balances()).toEqual({
      available: 200_000,
      accounting: 1_200_000,
    });

    await balanceAt('2027-02-03T10:00:00Z', customer);
    const [{ openedAccount, deposit }] = await Promise.all(
      [1, 2, 3].map(() => decide(signed, 'approved')),
    );
    expect(deposit).toEqual({ maturesOn: '2028-01-31', repaid: false });
    expect((await customer.call(listAccounts)).items).toMatchObject([
      { availableBalanceCents: 200_000, accountingBalanceCents: 200_000 },
      { type: 'timeDeposit', accountingBalanceCents: 1_000_000 },
    ]);
    const topUp = {
      accountId: openedAccount.id,
      kind: 'topUp',
      amountCents: 1000,
      payload: { operator: 'tim', phone: customer.phone },
    };
    await expect(
      customer.call(createOperation, { body: topUp }),
    ).rejects.toMatchObject({ code: 'accountCannotPay' });

    expect(await balanceAt('2028-01-30T23:55:00+01:00', customer)).toBe(
      200_000,
    );
    expect(await balanceAt('2028-01-31T00:05:00+01:00', customer)).toBe(
      1_200_000 + 22_500 - 5850 - 2000,
    );
    expect((await customer.call(listAccounts)).items[1]).toMatchObject({
      accountingBalanceCents: 0,
      hidden: true,
    });
  });

  test('frees its money when rejected', async () => {
    const customer = await bank.newCustomer({ balanceCents: 1_000_000 });
    const signed = await applyAndSign(
      customer,
      'timeDeposit',
      termsFor(customer),
    );
    expect(await decide(signed, 'rejected', 'Documento scaduto')).toMatchObject(
      { status: 'rejected', decisionNote: 'Documento scaduto' },
    );
    expect(await customer.balances()).toEqual({
      available: 1_000_000,
      accounting: 1_000_000,
    });
  });

  test('is not signed if its money was spent meanwhile, and the code stays good', async () => {
    const customer = await bank.newCustomer({ balanceCents: 1_000_000 });
    const draft = await customer.call(saveApplication, {
      body: { product: 'timeDeposit', params: termsFor(customer) },
    });
    const signing = await readyToSign(customer, draft);
    await customer.book(-1);
    await expect(customer.call(signApplication, signing)).rejects.toMatchObject(
      { code: 'insufficientFunds' },
    );
    await customer.book(1);
    expect(await customer.call(signApplication, signing)).toMatchObject({
      status: 'underReview',
    });
  });
});

describe('a loan', () => {
  const PAID_OUT = 1_000_000 - 7500 - 1600;
  const INSTALMENT = 19_333;

  async function signedLoan() {
    const customer = await bank.newCustomer({ balanceCents: 0 });
    const signed = await applyAndSign(customer, 'personalLoan', {
      accountId: customer.accountId,
      amountCents: 1_000_000,
      months: 60,
      purpose: 'personal',
      employment: 'permanent',
      monthlyIncomeCents: 184_000,
    });
    const read = () => customer.call(getApplication, { params: signed });
    return { customer, signed, read };
  }

  test('is paid out once, then repaid month by month to exactly its total due', async () => {
    const { customer, signed, read } = await signedLoan();
    expect(signed.status).toBe('underReview');
    await Promise.all([1, 2, 3].map(() => decide(signed, 'approved')));
    expect(await balanceAt('2027-02-27T10:00:00Z', customer)).toBe(PAID_OUT);
    expect(await balanceAt('2027-02-28T10:00:00Z', customer)).toBe(
      PAID_OUT - INSTALMENT,
    );
    expect((await read()).loan).toEqual({
      paidInstalments: 1,
      remainingCents: 985_667,
      nextDueOn: '2027-03-31',
    });

    await customer.book(169_080);
    expect(await balanceAt('2032-06-01T10:00:00Z', customer)).toBe(0);
    expect((await read()).loan).toEqual({
      paidInstalments: 60,
      remainingCents: 0,
      nextDueOn: null,
    });
  });

  test('never overdraws the account, and catches up when there is money', async () => {
    const { customer, signed } = await signedLoan();
    await decide(signed, 'approved');
    await customer.book(100 - PAID_OUT);
    expect(await balanceAt('2027-04-02T10:00:00Z', customer)).toBe(100);
    await customer.book(INSTALMENT + 5000);
    expect(await balanceAt('2027-04-03T10:00:00Z', customer)).toBe(5100);
  });

  test('follows the one decision that wins a race', async () => {
    const { customer, signed, read } = await signedLoan();
    const decisions = await Promise.allSettled([
      decide(signed, 'approved'),
      decide(signed, 'rejected'),
    ]);
    expect(decisions.map(each => each.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
    expect((await customer.balances()).accounting).toBe(
      (await read()).status === 'approved' ? PAID_OUT : 0,
    );
  });
});
