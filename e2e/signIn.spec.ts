import { LOCK_MS } from '../domain/auth/rules';
import { formatInRome, MINUTE_MS } from '../domain/calendar/days';
import { getProfile } from '../domain/customers/api';
import { expect, test } from './fixtures';

async function tryPassword(phone, { customerCode, password }) {
  await phone.fill({ 'Customer code': customerCode, Password: password });
  await phone.tap('Continue');
}

test.afterEach(({ bank }) => bank.clock.set(new Date()));

test('acceptance 1: five wrong passwords lock the account for 30 minutes', async ({
  bank,
  phone,
  page,
}) => {
  const anna = await bank.newCustomer();
  const guess = { ...anna, password: 'not this one' };
  await phone.open();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await tryPassword(phone, guess);
    await expect(phone.text(`${left} left`)).toBeVisible();
  }
  const refusal = page.waitForResponse('**/sign-in');
  await tryPassword(phone, guess);
  const until = Date.parse((await (await refusal).json()).lockedUntil);
  const time = formatInRome(new Date(until + MINUTE_MS - 1), 'HH:mm');
  await expect(phone.text(`You can try again at ${time}`)).toBeVisible();
  await expect(phone.control('Contact the bank')).toBeEnabled();

  bank.clock.advance(LOCK_MS - MINUTE_MS);
  await phone.tap('Back to sign-in');
  await tryPassword(phone, anna);
  await expect(phone.text(`You can try again at ${time}`)).toBeVisible();

  bank.clock.advance(MINUTE_MS);
  await phone.tap('Back to sign-in');
  await phone.signInByHand(anna);
  await expect(phone.text('€1,000.00')).toBeVisible();
});

test('three wrong codes end a sign-in, and the keyboard alone completes the next', async ({
  bank,
  phone,
  page,
}) => {
  const anna = await bank.newCustomer();
  await phone.open();
  await tryPassword(phone, { ...anna, customerCode: '123' });
  await expect(phone.text('A customer code has 8 digits.')).toBeVisible();
  await tryPassword(phone, anna);
  for (const answer of ['2 tries left', '1 try left', 'Three wrong codes']) {
    await phone.enterCode('000000');
    await phone.tap('Sign in');
    await expect(phone.text(answer)).toBeVisible();
  }
  await phone.tap('Back to sign-in');

  await phone.field('Customer code').clear();
  await page.keyboard.type(`${anna.customerCode.replace(/..../, '$& ')}\n`);
  await expect(phone.field('Password')).toBeFocused();
  await page.keyboard.type(`${anna.password}\n`);
  await expect(phone.field('One-time code')).toBeFocused();
  await page.keyboard.type(`${(await anna.lastSms()).code}\n`);
  await expect(phone.text('€1,000.00')).toBeVisible();
});

test('the language chosen on Welcome reaches the SMS and the profile', async ({
  bank,
  phone,
}) => {
  const anna = await bank.newCustomer({ language: 'en' });
  await phone.open();
  await phone.tap('Italiano');
  await phone.fill({
    'Codice cliente': anna.customerCode,
    Password: anna.password,
  });
  await phone.tap('Continua');
  await phone.field('Codice monouso').waitFor();
  const sms = await anna.lastSms();
  expect(sms.text).toContain('è il codice per accedere');

  await phone.enterCode(sms.text);
  await phone.tap('Accedi');
  await expect(phone.text('Saldo disponibile')).toBeVisible();
  await expect
    .poll(() => anna.call(getProfile))
    .toMatchObject({ language: 'it' });
});

test('a slow server times out, and what was typed stays', async ({
  bank,
  phone,
  page,
  t,
}) => {
  const anna = await bank.newCustomer();
  await page.route('**/sign-in', () => {}, { times: 1 });
  await phone.open();
  await tryPassword(phone, anna);
  await expect(phone.control('Continue')).toHaveAttribute('aria-busy', 'true');
  await expect(phone.text(t('errors.timeout'))).toBeVisible({
    timeout: 25_000,
  });

  await phone.tap('Continue');
  await expect(phone.field('One-time code')).toBeAttached();
});

test('the code is one stop for the Tab key', async ({ bank, phone, page }) => {
  await phone.open();
  await tryPassword(phone, await bank.newCustomer());
  for (const typed of ['', '407']) {
    await phone.enterCode(typed);
    await phone.settle();
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[data-testid=otp-input]:focus')).toHaveCount(0);
    await page.keyboard.press('Tab');
    await expect(phone.field('One-time code')).toBeFocused();
  }
});
