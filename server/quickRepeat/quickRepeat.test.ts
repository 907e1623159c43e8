import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { nthNumber, savedTopUp, topUpRequest } from '../../dev/testing/topUps';
import { createOperation } from '../../domain/payments/api';
import * as api from '../../domain/quickRepeat/api';

const bank = bankForTests();

const listOf = async customer =>
  (await customer.call(api.listQuickRepeats)).items;
const idsOf = async customer => (await listOf(customer)).map(({ id }) => id);
const save = (customer, { id }, replaceId) =>
  customer.call(api.saveQuickRepeat, { body: { operationId: id, replaceId } });

test('saving the same thing again makes no duplicate, keeps its name and takes the new amount', async () => {
  const customer = await bank.newCustomer();
  const paid = await customer.pay(topUpRequest(customer));
  const [{ id }] = await Promise.all([
    save(customer, paid),
    save(customer, paid),
  ]);
  await customer.call(api.renameQuickRepeat, {
    params: { id },
    body: { label: " Mine'; -- " },
  });
  await savedTopUp(customer, {
    amountCents: 2000,
    phone: customer.phone.slice(3),
  });

  expect(await listOf(customer)).toMatchObject([
    { id, label: "Mine'; --", amountCents: 2000, useCount: 2 },
  ]);
});

test('the order is by use count, then last use, and a use counts when it is authorised', async () => {
  const customer = await bank.newCustomer();
  const first = await savedTopUp(customer, { phone: nthNumber(1) });
  const second = await savedTopUp(customer, { phone: nthNumber(2) });
  const repeat = await customer.call(createOperation, {
    body: topUpRequest(customer, { phone: nthNumber(1), amountCents: 500 }),
  });
  expect(await idsOf(customer)).toEqual([second.id, first.id]);

  await customer.settled(await customer.authorise(repeat));
  const third = await savedTopUp(customer, { phone: nthNumber(3) });
  expect(await idsOf(customer)).toEqual([first.id, third.id, second.id]);
});

test('an edited repeat counts for the item with its destination, and an exact one for its own', async () => {
  const customer = await bank.newCustomer();
  const iliad = await savedTopUp(customer);
  const tim = await savedTopUp(customer, { operator: 'tim' });
  await customer.pay(topUpRequest(customer, { operator: 'tim' }));
  expect(await listOf(customer)).toMatchObject([
    { id: tim.id, useCount: 2 },
    { id: iliad.id, useCount: 2 },
  ]);
});

test('at twenty nothing is dropped until the customer chooses, even in a race', async () => {
  const customer = await bank.newCustomer();
  for (let index = 0; index < 19; index++)
    await savedTopUp(customer, { phone: nthNumber(index) });
  const rivals = [
    await customer.pay(topUpRequest(customer, { phone: nthNumber(19) })),
    await customer.pay(topUpRequest(customer, { phone: nthNumber(20) })),
  ];
  const results = await Promise.allSettled(
    rivals.map(rival => save(customer, rival)),
  );
  const lost = results.findIndex(({ status }) => status === 'rejected');
  expect(results[lost].reason).toMatchObject({
    code: 'quickRepeatsFull',
    max: 20,
  });
  const [replaced, ...kept] = await idsOf(customer);
  expect(kept).toHaveLength(19);

  const { id } = await save(customer, rivals[lost], replaced);
  await save(customer, rivals[lost], kept[0]);
  expect((await idsOf(customer)).sort()).toEqual([id, ...kept].sort());
});

test('a payment that was refused, or never authorised, cannot be saved', async () => {
  const customer = await bank.newCustomer();
  await bank.simulator.put(`/phones/${customer.phone}`, { unknown: true });
  const body = topUpRequest(customer);
  for (const operation of [
    await customer.pay(body),
    await customer.call(createOperation, { body }),
  ])
    await expect(save(customer, operation)).rejects.toMatchObject({
      code: 'notRepeatable',
    });
});

test('only its owner can save, rename or delete', async () => {
  const [owner, other] = [await bank.newCustomer(), await bank.newCustomer()];
  const paid = await owner.pay(topUpRequest(owner));
  const params = { id: (await save(owner, paid)).id };
  const missing = { status: 404 };

  await expect(save(other, paid)).rejects.toMatchObject(missing);
  await expect(
    other.call(api.renameQuickRepeat, { params, body: { label: 'Mine' } }),
  ).rejects.toMatchObject(missing);
  await expect(
    other.call(api.deleteQuickRepeat, { params }),
  ).rejects.toMatchObject(missing);
  await owner.call(api.deleteQuickRepeat, { params });
  expect(await listOf(owner)).toEqual([]);
});
