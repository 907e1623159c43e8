import { DEMO_LOGINS } from '../dev/demo/logins';
import { SAMPLE_NOTICES } from '../dev/simulator/sampleNotices';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the panel gives a login and its code, and switches the network', async ({
  page,
  bank,
  t,
}) => {
  const customer = await bank.newCustomer();
  await page.goto('/');
  const app = page.frameLocator('iframe');
  const panel = page.getByRole('complementary');
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());

  await panel
    .getByRole('button', { name: DEMO_LOGINS.giulia.customerCode })
    .click();
  expect(await clipboard()).toBe(DEMO_LOGINS.giulia.customerCode);

  await app
    .getByLabel(t('auth.signIn.customerCode'))
    .fill(customer.customerCode);
  await app
    .getByLabel(t('auth.signIn.password'), { exact: true })
    .fill(customer.password);
  const next = app.getByRole('button', { name: t('common.continue') });
  await panel.getByLabel('Offline').check();
  await expect(next).toBeDisabled();
  await Promise.all([
    page.waitForResponse('/conditions'),
    panel.getByLabel('Online').check(),
  ]);
  await next.click();

  const messages = panel
    .getByRole('article')
    .filter({ hasText: customer.phone });
  await expect(messages).toHaveCount(2);
  await messages.first().getByRole('button').click();
  await app.getByLabel(t('auth.code.label')).fill(await clipboard());
  await app.getByRole('button', { name: t('auth.signIn.submit') }).click();
  await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("the scanner reads a panel's sample, with no webcam", async ({
  page,
  phone,
  bank,
  t,
}) => {
  await phone.signIn(await bank.newCustomer());
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await page.getByLabel('Pictures').check();
  await app.getByRole('tab', { name: t('common.tabs.Pay') }).click();
  await app.getByRole('button', { name: t('payments.hub.scan') }).click();

  await page.getByText('pagoPA and CBILL notices').click();
  await page.getByRole('img', { name: 'Waste tax' }).click();
  await expect(app.getByText(SAMPLE_NOTICES.wasteTax.payee)).toBeVisible();
});
