import { publishOffers } from '../dev/demo/offers';
import { listApplications } from '../domain/products/api';
import { decideApplication } from '../domain/products/backoffice';
import { expect, test } from './fixtures';
import { expectDrawnPdf } from './signing';

async function enterShop({ bank, phone }) {
  await publishOffers(bank.backoffice);
  const customer = await bank.newCustomer({
    balanceCents: 800_000,
    language: 'en',
  });
  await phone.signIn(customer);
  await phone.tap('Shop');
  return customer;
}

async function declareMeans(phone) {
  await phone.tap('Employment');
  await phone.tap('Permanent employee');
  await phone.fill({ 'Net monthly income': '1840' });
}

/** Reads the documents in turn, each of which must show its text. */
async function readDocuments({ phone, page }, firstTitle, texts) {
  await expect(phone.control('Sign the application')).toBeDisabled();
  await phone.tap(firstTitle);
  for (const text of texts) {
    await expectDrawnPdf(page, text);
    await phone.tap(text === texts.at(-1) ? 'I have read it' : 'Next document');
  }
}

async function sign(phone) {
  await phone.tap('Sign the application');
  await phone.enterCode();
  await phone.tap('Sign');
  await expect(phone.text('Application sent')).toBeVisible();
  await phone.tap('Go to your applications');
}

test('acceptance 12: a signed loan of 10,000 EUR over 60 months appears as under review', async ({
  bank,
  phone,
  page,
}) => {
  const customer = await enterShop({ bank, phone });
  await phone.tap('Personal loan');
  await phone.tap('Work out your instalment');
  await phone.fill({ Amount: '10,000', Term: '60' });
  await expect(phone.text('€193.33')).toBeVisible();
  await expect(phone.text('6.57%')).toBeVisible();
  await expect(phone.text('TAN 6.00% · Total due €11,690.80')).toBeVisible();
  await declareMeans(phone);
  await phone.tap('Continue');

  await readDocuments({ phone, page }, 'European credit information', [
    '60 monthly instalments of €193.33',
    '€9,856.67',
    'Summary of terms',
  ]);
  await sign(phone);
  await expect(
    phone.control(/Personal loan.*€10,000 over 60 months.*Under review/),
  ).toBeVisible();
  expect((await customer.call(listApplications)).items).toMatchObject([
    { status: 'underReview', params: { amountCents: 1_000_000, months: 60 } },
  ]);
});

test('the simulator follows a drag, a tap, the keyboard and typing, and keeps its draft', async ({
  bank,
  phone,
  page,
}) => {
  await enterShop({ bank, phone });
  await phone.tap('Personal loan');
  await phone.tap('Work out your instalment');
  await phone.settle();

  const amount = page.getByRole('slider', { name: 'Adjust the amount' });
  const { x, y, width } = (await amount.boundingBox())!;
  await page.mouse.move(x + 80, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + 22, { steps: 12 });
  await page.mouse.up();
  await expect(phone.field('Amount')).toHaveValue('30,000.00');
  await amount.click();
  await expect(phone.field('Amount')).toHaveValue('15,500.00');
  await page
    .getByRole('slider', { name: 'Adjust the term' })
    .press('ArrowRight');
  await expect(phone.field('Term')).toHaveValue('54');

  await phone.tap('Repayment schedule');
  await expect(phone.text('Instalment 54')).toBeAttached();
  await phone.tap('Close');
  await phone.fill({ Amount: '30.000,01', Term: '36' });
  await expect(phone.text('The maximum is €30,000.00.')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Work out your instalment');
  await expect(phone.field('Amount')).toHaveValue('30.000,01');
});

test('a resumed deposit with new terms has new documents, and survives a lost answer', async ({
  bank,
  phone,
  page,
}) => {
  const customer = await enterShop({ bank, phone });
  await phone.tap('Time deposit');
  await phone.tap('Work out your interest');
  await phone.tap('12 months');
  await phone.tap('Continue');
  await readDocuments({ phone, page }, 'Information sheet', [
    '€1,014.65',
    'Summary of terms',
  ]);
  await expect(phone.control('Sign the application')).toBeEnabled();
  await phone.goOffline();
  await expect(phone.control('Sign the application')).toBeDisabled();
  await phone.goOnline();

  await phone.open();
  await phone.tap('Shop');
  await phone.tap(/Your applications.*1 in progress/);
  await phone.tap('Awaiting signature');
  await phone.tap('Edit the terms');
  await phone.fill({ Amount: '5000' });
  await phone.tap('Continue');
  await readDocuments({ phone, page }, 'Information sheet', [
    '€5,073.25',
    'Summary of terms',
  ]);
  await page.route('**/v1/applications/*/sign', async route => {
    await route.fetch();
    await route.fulfill({ status: 503, json: { code: 'serviceUnavailable' } });
  });
  await sign(phone);
  expect(await customer.balances()).toEqual({
    available: 300_000,
    accounting: 800_000,
  });

  await phone.tap('Back');
  await phone.tap('Home');
  await phone.tap('Hide amounts');
  await phone.tap('Shop');
  await phone.tap('Your applications');
  await phone.tap('€•••• over 12 months');
  await expect(phone.text('2.25%')).toBeVisible();
  await expect(phone.text('€5,0')).toBeHidden();
});

test('a card and an account are applied for, and the approved account can be opened', async ({
  bank,
  phone,
  page,
}) => {
  const customer = await enterShop({ bank, phone });
  await phone.tap('Credit card');
  await phone.tap('Apply for the card');
  await phone.tap('€3,000');
  await declareMeans(phone);
  await phone.tap('Continue');
  await readDocuments({ phone, page }, 'Information sheet', [
    '€3,000.00',
    'ANNA NERI',
  ]);
  await sign(phone);

  await phone.tap('Back');
  await phone.tap('Current account');
  await phone.tap('Choose your plan');
  await phone.fill({ 'Name (optional)': 'Allotment' });
  await phone.tap('Continue');
  await readDocuments({ phone, page }, 'Information sheet', [
    '€24.00 a year',
    'Summary of terms',
  ]);
  await sign(phone);

  const [account] = (await customer.call(listApplications)).items;
  await bank.backoffice.call(decideApplication, {
    params: account,
    body: { decision: 'approved' },
  });
  await phone.tap('Essential plan');
  await phone.tap('Go to the account');
  await expect(page.getByRole('heading', { name: 'Allotment' })).toBeVisible();
});
