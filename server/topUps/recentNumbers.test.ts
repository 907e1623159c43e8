import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { topUpRequest } from '../../dev/testing/topUps';
import {
  forgetNumber,
  listRecentNumbers,
  nameNumber,
} from '../../domain/topUps/api';

const bank = bankForTests();
const LUCA = '+393471205566';

const numbersOf = async customer =>
  (await customer.call(listRecentNumbers)).items;

test("each number keeps its last credited top-up, and the customer's own comes first", async () => {
  const customer = await bank.newCustomer();
  await customer.pay(topUpRequest(customer));
  await customer.pay(topUpRequest(customer, { phone: LUCA }));
  await bank.simulator.put(`/phones/${LUCA}`, { operator: 'tim' });
  await customer.pay(
    topUpRequest(customer, { phone: LUCA, operator: 'tim', amountCents: 2000 }),
  );
  await customer.pay(topUpRequest(customer, { phone: LUCA, operator: 'kena' }));

  expect(await numbersOf(customer)).toMatchObject([
    { phone: customer.phone, operator: 'iliad', amountCents: 1000 },
    { phone: LUCA, operator: 'tim', amountCents: 2000 },
  ]);
});

test('a name outlasts later top-ups and appears on them', async () => {
  const customer = await bank.newCustomer();
  await customer.pay(topUpRequest(customer));
  const [{ id }] = await numbersOf(customer);
  await customer.call(nameNumber, {
    params: { id },
    body: { name: '  Zia  Pia ' },
  });

  expect((await customer.pay(topUpRequest(customer))).payee).toContain(
    'Zia Pia',
  );
  expect(await numbersOf(customer)).toMatchObject([{ id, name: 'Zia Pia' }]);
});

test('only its owner can name or forget a number', async () => {
  const [owner, other] = [await bank.newCustomer(), await bank.newCustomer()];
  await owner.pay(topUpRequest(owner));
  const [{ id }] = await numbersOf(owner);
  const params = { id };

  await expect(
    other.call(nameNumber, { params, body: { name: 'Mine' } }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(other.call(forgetNumber, { params })).rejects.toMatchObject({
    status: 404,
  });
  await owner.call(forgetNumber, { params });
  expect(await numbersOf(owner)).toEqual([]);
});
