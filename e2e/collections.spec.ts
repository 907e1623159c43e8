import { presentBill, signMandate } from '../dev/testing/bills';
import { expect, test } from './fixtures';
import { authoriseByCode, openTile } from './support/payments';

test('a mandate is revoked, one RiBa bill refused and another paid', async ({
  bank,
  phone,
  t,
}) => {
  const anna = await bank.newCustomer();
  await signMandate(bank, anna);
  await presentBill(bank, anna);
  await presentBill(bank, anna, { creditor: 'Forniture Mai Viste' });
  await phone.signIn(anna);
  await openTile({ phone, t }, 'riba');

  await phone.tap('Direct debits');
  await phone.tap('Luce Vicina');
  await phone.tap('Revoke this mandate');
  await phone.tap('Revoke');
  await expect(phone.text('Revoked on')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('RiBa bills');
  await phone.tap('Forniture Mai Viste');
  await phone.tap('Refuse this bill');
  await phone.tap('Refuse');
  await expect(phone.text(t('collections.riba.about.refused'))).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Vivaio Zanon');
  await phone.tap('Pay this bill');
  await authoriseByCode(phone);
  await expect(phone.text('Payment executed')).toBeVisible();
  expect((await anna.balances()).accounting).toBe(88_000);
});
