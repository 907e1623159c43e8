import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { holdFunds } from '../dev/testing/holdFunds';
import { createAccount } from '../domain/accounts/backoffice';
import { expect, test } from './fixtures';

test('acceptance 2: a renamed account shows its name on Home', async ({
  bank,
  phone,
}) => {
  await phone.signIn(await bank.newCustomer());
  await phone.tap('Settings');
  await phone.tap(/accounts/i);
  await phone.tap('Current account');
  await phone.fill({ 'Account name': 'Household' });

  await phone.setConditions({ error: 'internalError' });
  await phone.tap('Save');
  await expect(phone.text('There was a problem on our side')).toBeVisible();
  await expect(phone.field('Account name')).toHaveValue('Household');

  await phone.setConditions({});
  await phone.tap('Save');
  await expect(phone.text('Changes saved')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.control(/Household.*Available balance/)).toBeVisible();
});

test('acceptance 10: offline, Home shows dated balances and nothing can be paid', async ({
  bank,
  phone,
  t,
}) => {
  const customer = await bank.newCustomer({ balanceCents: 10_000 });
  await phone.signIn(customer);
  await phone.goOffline();

  const banner = phone.text(/You are offline. Balances as of \w+ at \d\d:\d\d/);
  await expect(banner).toBeVisible();
  await expect(phone.control('Available balance')).toContainText('€100.00');
  for (const name of ['Instant', 'Top up', 'Scan']) {
    await expect(phone.control(name)).toBeDisabled();
  }
  await phone.tap('Pay');
  for (const kind of ['scan', 'instantTransfer', 'topUp', 'f24'] as const) {
    await expect(phone.control(t(`payments.hub.${kind}`))).toBeDisabled();
  }

  await phone.tap('Home');
  await customer.book(2500);
  await phone.goOnline();
  await expect(phone.control('Available balance')).toContainText('€125.00');
  await expect(banner).toBeHidden();
  await expect(phone.control('Instant')).toBeEnabled();
});

test('Home refreshes on a pull, explains its balances and hides them', async ({
  bank,
  phone,
  page,
}) => {
  const customer = await bank.newCustomer({ balanceCents: 10_000 });
  await phone.signIn(customer);
  await holdFunds(bank, customer.accountId, 4000);

  await page.mouse.move(150, 130);
  await page.mouse.down();
  await page.mouse.move(150, 300, { steps: 10 });
  await page.mouse.up();
  await expect(phone.control('Available balance')).toContainText('€60.00');
  await expect(phone.control('Cascina Verde')).toContainText('Pending');

  await phone.setConditions({ error: 'internalError' });
  await page.getByRole('button', { name: 'Refresh' }).press('Enter');
  await expect(phone.text('We could not update your balances')).toBeVisible();
  await phone.setConditions({});

  await phone.tap('Accounting balance');
  await expect(page.getByRole('dialog')).toContainText(
    /€100.00.*−€40.00.*€60.00/,
  );
  await page.keyboard.press('Escape');

  await phone.tap('Hide amounts');
  await phone.tap('Available balance');
  await phone.tap('Cascina Verde');
  await expect(
    phone.text('already set aside from your available balance'),
  ).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/€\d/);
  await expect(page.getByLabel(/\d euro/)).toHaveCount(0);
});

test('a shortcut pays from the card in view, but leaves a half-typed payment its account', async ({
  bank,
  phone,
  t,
}) => {
  const customer = await bank.newCustomer({ balanceCents: 10_000 });
  await bank.backoffice.call(createAccount, {
    body: { customerId: customer.id, type: 'current' },
  });
  const openFrom = async (card, shortcut) => {
    await phone
      .control('Available balance')
      .nth(card)
      .evaluate(face =>
        face.scrollIntoView({ block: 'nearest', inline: 'center' }),
      );
    await phone.settle();
    await phone.tap(shortcut);
  };
  const from = phone.control(t('accounts.fromAccount'));
  await phone.signIn(customer);

  await openFrom(1, 'Scan');
  await phone.tap(t('slips.scan.byHand'));
  await phone.tap(t('slips.papers.mav.title'));
  await expect(from).toContainText('€0.00');
  await phone.tap('Back');
  await openFrom(0, 'Instant');
  await expect(from).toContainText('€100.00');
  await phone.tap('Back');
  await openFrom(1, 'Top up');
  await expect(from).toContainText('€0.00');

  await phone.fill({ [t('topUps.number')]: '333' });
  await phone.open();
  await openFrom(0, 'Top up');
  await expect(from).toContainText('€0.00');
});

test('Receive draws an EPC code that a scanner reads', async ({
  bank,
  phone,
  page,
}) => {
  const customer = await bank.newCustomer({ fullName: 'Niccolò Neri' });
  await phone.signIn(customer);
  await phone.tap('Receive');
  const code = page.getByRole('img', { name: 'QR code' });

  await phone.fill({ 'Amount (optional)': '1.500' });
  await expect(phone.text('Thousands or decimals?')).toBeVisible();
  await expect(code).toBeHidden();

  await phone.fill({
    'Amount (optional)': '27,5',
    'Purpose (optional)': 'Caffè',
  });
  const wasm = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasm) } });
  const [read] = await readBarcodes(await code.screenshot());
  expect(read).toMatchObject({
    ecLevel: 'M',
    text: `BCD\n002\n1\nSCT\n\nNiccolò Neri\n${customer.iban}\nEUR27.50\n\n\nCaffè`,
  });
});
