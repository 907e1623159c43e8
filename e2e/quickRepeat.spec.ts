import { paymentRequest } from '../dev/testing/paymentRequests';
import { nthNumber, savedTopUp, topUpRequest } from '../dev/testing/topUps';
import { listQuickRepeats, saveQuickRepeat } from '../domain/quickRepeat/api';
import { expect, test } from './fixtures';
import { authoriseByCode } from './support/payments';

test('a past top-up is repeated from its movement, and replaces a chosen item of a full list', async ({
  bank,
  phone,
  t,
}) => {
  const customer = await bank.newCustomer();
  for (let index = 0; index < 20; index++)
    await savedTopUp(customer, { phone: nthNumber(index) }, `Saved ${index}.`);
  await customer.pay(topUpRequest(customer, { phone: '3471205577' }));
  const labels = async () =>
    (await customer.call(listQuickRepeats)).items.map(({ label }) => label);
  await phone.signIn(customer);

  await phone.tap('347 120 5577');
  await phone.tap('Repeat this payment');
  await expect(phone.field('Number')).toHaveValue('347 120 5577');
  await phone.tap('Back');
  await phone.tap('Save to quick-repeat');
  await expect(phone.control('Replace')).toBeDisabled();
  await phone.tap('Saved 2.');
  await phone.tap('Replace');
  await phone.tap('Saved to quick-repeat');
  expect(await labels()).not.toContain('Saved 2.');

  await phone.tap('Edit 347 120 5577');
  await phone.fill({ Name: ' ' });
  await phone.tap('Save');
  await expect(phone.text(t('errors.required'))).toBeVisible();
  await phone.fill({ Name: 'Tablet' });
  await phone.tap('Save');
  await phone.tap('Edit Tablet');
  await phone.tap('Delete');
  await expect(phone.text('Delete “Tablet”?')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.text(/^19 of 20/)).toBeVisible();
  expect(await labels()).not.toContain('Tablet');
});

test('saved slips and vehicle tax come back without what is paid only once', async ({
  bank,
  phone,
}) => {
  const customer = await bank.newCustomer();
  for (const kind of ['postalSlip', 'arrowSlip', 'vehicleTax']) {
    const { id } = await customer.pay(
      await paymentRequest(bank, customer, kind),
    );
    await customer.call(saveQuickRepeat, {
      body: { operationId: id, label: kind },
    });
  }
  await phone.signIn(customer);

  await phone.tap('vehicleTax');
  await expect(phone.field('Plate')).toHaveValue(/^GH/);
  await expect(phone.text('Nothing to pay')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('arrowSlip');
  await expect(phone.field('IBAN')).toHaveValue(/^IT60 X054/);
  await expect(phone.field('Payment ID')).toHaveValue('');
  await phone.tap('Back');

  await phone.tap('postalSlip');
  await expect(phone.field('Amount')).toHaveValue('10.00');
  await phone.fill({ Amount: '25' });
  await phone.tap('Continue');
  await authoriseByCode(phone);
  await expect(phone.text('Payment executed')).toBeVisible();
  await expect(phone.text('€25.00 to Coro Alpino')).toBeVisible();
  const { items } = await customer.call(listQuickRepeats);
  expect(items[0]).toMatchObject({ label: 'postalSlip', useCount: 2 });
});

test('a half-typed payment outlasts a quick-repeat, until the customer starts again', async ({
  bank,
  phone,
  t,
}) => {
  const customer = await bank.newCustomer();
  await savedTopUp(customer, { phone: '+393331204488' }, 'Luca');
  await phone.signIn(customer);
  await phone.tap('Top up');
  await phone.fill({ Number: '347 12' });
  await phone.tap('Back');
  await phone.tap('Luca');
  await phone.tap('€50');
  await phone.tap('Back');

  await phone.tap('Top up');
  await expect(phone.field('Number')).toHaveValue('347 12');
  await phone.tap('Start again');
  await phone.tap('Delete');
  await expect(phone.field('Number')).toHaveValue('');
  await phone.tap('Back');
  await phone.tap('Top up');
  await expect(phone.field('Number')).toHaveValue('');
  await expect(phone.text(t('payments.draft.resumed'))).toBeHidden();
});
