import { describe, expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { newPayee } from '../../dev/testing/newPayee';
import { pdfText } from '../../dev/testing/pdfText';
import { topUpRequest } from '../../dev/testing/topUps';
import { transferRequest } from '../../dev/transferRequest';
import { addDays, romeDay, romeMoment } from '../../domain/calendar/days';
import { getReceipt, listOperations } from '../../domain/checkout/api';
import { createOperation } from '../../domain/payments/api';
import { inGroupsOfFour } from '../../domain/text';

const bank = bankForTests();

describe('the receipt', () => {
  const receiptOf = async (customer, { id }, language) =>
    pdfText(
      await customer.call(getReceipt, { params: { id }, query: { language } }),
    );

  test("names payer, payee, amount and both references, in the customer's language", async () => {
    const customer = await bank.newCustomer({ fullName: 'Niccolò D’Alì' });
    const paid = await customer.pay(
      topUpRequest(customer, { phone: '3471205566' }),
    );
    const text = await receiptOf(customer, paid);
    for (const fact of [
      'Ricevuta di pagamento',
      'Niccolò D’Alì',
      inGroupsOfFour(customer.iban),
      '+39 347 120 5566',
      '10,00 €',
      paid.reference,
      paid.providerReference,
      'Pagina 1 di 1',
    ])
      expect(text).toContain(fact);
    expect(await receiptOf(customer, paid, 'en')).toContain(
      'Keep it as proof of payment',
    );
    await expect(
      receiptOf(await bank.newCustomer(), paid),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('for a refusal is no proof, and says why even when the reason is unheard of', async () => {
    const customer = await bank.newCustomer({ language: 'en' });
    await bank.simulator.put(`/phones/${customer.phone}`, {
      refusal: 'constructor',
    });
    const text = await receiptOf(
      customer,
      await customer.pay(topUpRequest(customer)),
    );
    expect(text).toContain('The operator refused the top-up');
    expect(text).toContain('not proof of payment');
    expect(text).not.toMatch(/receipt/i);
  });
});

test('the list groups authorised payments and pages them, newest first', async () => {
  const customer = await bank.newCustomer();
  const body = topUpRequest(customer);
  const past = [];
  for (let count = 0; count < 3; count++)
    past.unshift((await customer.pay(body)).id);
  await customer.call(createOperation, { body });
  await bank.simulator.put(`/phones/${customer.phone}`, {
    answerAfterMs: 60_000,
  });
  const pending = await customer.authorise(
    await customer.call(createOperation, { body }),
  );

  async function page(query) {
    const { items, nextCursor } = await customer.call(listOperations, {
      query,
    });
    return { ids: items.map(({ id }) => id), nextCursor };
  }
  const first = await page({ group: 'past', limit: 2 });
  expect(first.ids).toEqual(past.slice(0, 2));
  expect(
    await page({ group: 'past', limit: 2, cursor: first.nextCursor }),
  ).toEqual({ ids: past.slice(2) });
  expect(await page({ group: 'pending' })).toEqual({ ids: [pending.id] });
  expect(await page({ group: 'scheduled' })).toEqual({ ids: [] });
  expect(await page({})).toEqual({ ids: [pending.id, ...past] });
});

test('scheduled payments are paged by their day', async () => {
  const customer = await bank.newCustomer();
  const payee = await newPayee(bank);
  for (const days of [40, 20, 60]) {
    const body = await transferRequest(customer, payee, {
      kind: 'transfer',
      amountCents: days,
      executionDate: addDays(romeDay(bank.clock.now()), days),
    });
    await customer.authorise(await customer.call(createOperation, { body }));
  }
  const page = cursor =>
    customer.call(listOperations, {
      query: { group: 'scheduled', limit: 2, cursor },
    });
  const first = await page();
  const second = await page(first.nextCursor);
  expect(
    [...first.items, ...second.items].map(item => item.amountCents),
  ).toEqual([20, 40, 60]);
});

test('a transfer that is held past the cut-off is listed as scheduled', async () => {
  bank.clock.set(romeMoment(addDays(romeDay(bank.clock.now()), 1), '20:00'));
  await bank.sweep();
  const customer = await bank.newCustomer();
  const body = await transferRequest(customer, await newPayee(bank), {
    kind: 'transfer',
  });
  const { id } = await customer.authorise(
    await customer.call(createOperation, { body }),
  );

  const listed = async group =>
    (await customer.call(listOperations, { query: { group } })).items;
  expect(await listed('scheduled')).toMatchObject([{ id, funds: 'held' }]);
  expect(await listed('pending')).toEqual([]);
});
