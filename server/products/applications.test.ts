import { beforeEach, expect, test } from 'vitest';
import { DEMO_OFFERS, publishOffers } from '../../dev/demo/offers';
import { applyAndSign } from '../../dev/signAsCustomer';
import { bankForTests } from '../../dev/testing/bankForTests';
import { pdfText } from '../../dev/testing/pdfText';
import { listAccounts } from '../../domain/accounts/api';
import { parseIban } from '../../domain/identifiers/iban';
import * as api from '../../domain/products/api';
import * as backoffice from '../../domain/products/backoffice';
import { getDocument } from '../../domain/signatures/api';

const bank = bankForTests();
beforeEach(() => publishOffers(bank.backoffice));

const MEANS = { employment: 'permanent', monthlyIncomeCents: 184_000 };
const LOAN = {
  amountCents: 1_000_000,
  months: 60,
  purpose: 'personal',
  ...MEANS,
};
const CARD = { limitCents: 150_000, nameOnCard: 'Anna Neri', ...MEANS };

const save = (customer, product, params, language = undefined) =>
  customer.call(api.saveApplication, {
    body: {
      product,
      language,
      params: { accountId: customer.accountId, ...params },
    },
  });
const decide = ({ id }, decision) =>
  bank.backoffice.call(backoffice.decideApplication, {
    params: { id },
    body: { decision },
  });

test('the Shop sells what the back office offers, and nothing it has withdrawn', async () => {
  const customer = await bank.newCustomer();
  expect(await customer.call(api.getOffers)).toEqual(DEMO_OFFERS);
  await bank.backoffice.call(backoffice.withdrawOffer, {
    params: { product: 'creditCard' },
  });
  expect(await customer.call(api.getOffers)).not.toHaveProperty('creditCard');
  await expect(save(customer, 'creditCard', CARD)).rejects.toMatchObject({
    code: 'productNotOffered',
  });
});

test('an offer that contradicts itself is refused', async () => {
  const { personalLoan } = DEMO_OFFERS;
  const body = {
    ...personalLoan,
    maxMonths: 6,
    purposes: [...personalLoan.purposes, personalLoan.purposes[0]],
  };
  await expect(
    bank.backoffice.call(backoffice.publishOffer('personalLoan'), { body }),
  ).rejects.toMatchObject({
    fields: { maxMonths: 'tooSmall', purposes: 'invalid' },
  });
});

test.each([
  [
    'personalLoan',
    { amountCents: 'amountAboveOffer' },
    { ...LOAN, amountCents: 3_000_001 },
  ],
  ['personalLoan', { months: 'choiceNotOffered' }, { ...LOAN, months: 11 }],
  [
    'timeDeposit',
    { amountCents: 'amountBelowOffer' },
    { amountCents: 49_999, months: 12 },
  ],
  [
    'timeDeposit',
    { amountCents: 'insufficientFunds' },
    { amountCents: 100_001, months: 12 },
  ],
  [
    'creditCard',
    { limitCents: 'choiceNotOffered' },
    { ...CARD, limitCents: 1 },
  ],
  [
    'creditCard',
    { nameOnCard: 'cardNameFormat' },
    { ...CARD, nameOnCard: '4111111111111111' },
  ],
  ['currentAccount', { use: 'required' }, { plan: 'essential' }],
])('%s is refused with %o', async (product, fields, params) => {
  await expect(
    save(await bank.newCustomer(), product, params),
  ).rejects.toMatchObject({ fields });
});

test("another customer's account and application do not exist", async () => {
  const [customer, other] = await Promise.all([
    bank.newCustomer(),
    bank.newCustomer(),
  ]);
  await expect(
    save(customer, 'personalLoan', { ...LOAN, accountId: other.accountId }),
  ).rejects.toMatchObject({ status: 404 });
  const { id } = await save(customer, 'personalLoan', LOAN);
  for (const endpoint of [
    api.getApplication,
    api.challengeApplication,
    api.discardApplication,
  ]) {
    await expect(
      other.call(endpoint, { params: { id } }),
    ).rejects.toMatchObject({ status: 404 });
  }
});

test.each([
  ['it', ['Anna Neri', '60 rate mensili da 193,33', '6,57%', '11.690,80']],
  [
    'en',
    ['Anna Neri', '60 monthly instalments of €193.33', '6.57%', '€11,690.80'],
  ],
])(
  "the documents carry the customer's own figures in %s",
  async (language, figures) => {
    const customer = await bank.newCustomer();
    const { documents } = await save(customer, 'personalLoan', LOAN, language);
    const text = await pdfText(
      await customer.call(getDocument, { params: documents[0] }),
    );
    for (const figure of figures) expect(text).toContain(figure);
  },
);

test('a product has one draft, which the bank cannot decide and the customer can discard', async () => {
  const customer = await bank.newCustomer();
  const [draft, again] = await Promise.all(
    [1, 2].map(() => save(customer, 'creditCard', CARD)),
  );
  expect(again).toEqual(draft);
  await expect(decide(draft, 'approved')).rejects.toMatchObject({
    code: 'applicationNotUnderReview',
  });
  await customer.call(api.discardApplication, { params: draft });
  expect(await customer.call(api.listApplications)).toEqual({ items: [] });
});

test('an approved current account opens once, with its name and an IBAN of its own', async () => {
  const customer = await bank.newCustomer();
  const signed = await applyAndSign(customer, 'currentAccount', {
    plan: 'complete',
    use: 'household',
    customName: ' Casa ',
  });
  const [approved] = await Promise.all(
    [1, 2, 3].map(() => decide(signed, 'approved')),
  );

  const { items } = await customer.call(listAccounts);
  expect(items).toMatchObject([
    { id: customer.accountId },
    { ...approved.openedAccount, type: 'current', customName: 'Casa' },
  ]);
  expect(parseIban(approved.openedAccount.iban).ok).toBe(true);
  await expect(decide(signed, 'rejected')).rejects.toMatchObject({
    code: 'applicationNotUnderReview',
  });
});

test("a card waits in the back office's queue until approved, and moves no money", async () => {
  const customer = await bank.newCustomer();
  const signed = await applyAndSign(customer, 'creditCard', {
    ...CARD,
    accountId: customer.accountId,
  });
  const queue = async () =>
    (await bank.backoffice.call(backoffice.reviewApplications, { query: {} }))
      .items;
  expect(await queue()).toMatchObject([
    {
      id: signed.id,
      customerId: customer.id,
      params: { nameOnCard: 'ANNA NERI' },
    },
  ]);

  expect(await decide(signed, 'approved')).toMatchObject({
    status: 'approved',
    openedAccount: null,
  });
  expect(await queue()).toEqual([]);
  expect(await customer.balances()).toEqual({
    available: 100_000,
    accounting: 100_000,
  });
});
