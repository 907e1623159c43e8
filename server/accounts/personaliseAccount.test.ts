import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import * as api from '../../domain/accounts/api';
import { bookMovement, createAccount } from '../../domain/accounts/backoffice';

const bank = bankForTests();

test('changes only what is sent, and a blank name removes the name', async () => {
  const { call, accountId: id } = await bank.newCustomer();
  const change = body => call(api.personaliseAccount, { params: { id }, body });

  await change({ customName: '  Casa   al mare ', colour: 'teal' });
  await change({ hidden: true });
  expect((await call(api.listAccounts)).items).toMatchObject([
    { customName: 'Casa al mare', colour: 'teal', hidden: true },
  ]);
  expect(await change({ customName: ' ' })).toMatchObject({
    customName: null,
    hidden: true,
  });
  await expect(
    change({ customName: 'a'.repeat(31), colour: 'red' }),
  ).rejects.toMatchObject({
    fields: { customName: 'tooLong', colour: 'invalid' },
  });
});

test('the latest five movements span the accounts that are not hidden', async () => {
  const customer = await bank.newCustomer({ balanceCents: 0 });
  const { id } = await bank.backoffice.call(createAccount, {
    body: { customerId: customer.id, type: 'current' },
  });
  for (const amountCents of [1, 3, 5]) {
    await customer.book(amountCents);
    await bank.backoffice.call(bookMovement, {
      params: { id },
      body: { amountCents: amountCents + 1, description: 'Quota' },
    });
  }
  const latest = async () =>
    (await customer.call(api.listLatestMovements)).items.map(
      each => each.amountCents,
    );

  expect(await latest()).toEqual([6, 5, 4, 3, 2]);
  await customer.call(api.personaliseAccount, {
    params: { id },
    body: { hidden: true },
  });
  expect(await latest()).toEqual([5, 3, 1]);
});
