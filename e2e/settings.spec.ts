import { actAsCustomer } from '../dev/actAsCustomer';
import { enrolPhone } from '../dev/testing/enrolPhone';
import { getProfile } from '../domain/customers/api';
import { expect, test } from './fixtures';
import { enrolBiometrics } from './support/enrolBiometrics';

test('theme, accent and language show at once, survive a restart and reach the server', async ({
  bank,
  phone,
}) => {
  const anna = await bank.newCustomer();
  const colourOf = text =>
    phone.text(text).evaluate(node => getComputedStyle(node).color);
  await phone.signIn(anna);
  await phone.tap('Settings');

  const lightText = await colourOf('Change password');
  await phone.tap('Dark');
  await expect(phone.text('Change password')).not.toHaveCSS('color', lightText);
  const accents = new Set();
  for (const accent of [
    'Blue',
    'Teal',
    'Green',
    'Terracotta',
    'Slate',
    'Violet',
  ]) {
    await phone.tap(accent);
    await expect(phone.control(accent)).toBeChecked();
    accents.add(await colourOf('Sign out'));
  }
  expect(accents.size).toBe(6);
  await phone.tap('Italiano');
  await expect(phone.text('Cambia password')).toBeVisible();
  await expect
    .poll(() => anna.call(getProfile))
    .toMatchObject({ theme: 'dark', accent: 'violet', language: 'it' });

  await phone.setConditions({ offline: true });
  await phone.open();
  await phone.tap('Impostazioni');
  expect(await colourOf(/^Esci$/)).toBe([...accents].at(-1));

  await phone.tap('Sistema');
  await expect(phone.text('Cambia password')).toHaveCSS('color', lightText);
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await expect(phone.text('Cambia password')).not.toHaveCSS('color', lightText);
  await phone.tap('Chiaro');
  await expect(phone.text('Cambia password')).toHaveCSS('color', lightText);
});

test('the profile, a new password, and Sign out that leaves nothing', async ({
  bank,
  phone,
  page,
}) => {
  const anna = await bank.newCustomer();
  const otherPhone = actAsCustomer(bank, anna);
  await otherPhone.signIn();
  const password = 'una frase nuova';
  await phone.signIn(anna);
  await phone.tap('Settings');
  await expect(phone.text(/Limpida, version \d/)).toBeVisible();
  await phone.tap('Your profile');
  await expect(phone.text(anna.taxCode)).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Change password');
  await phone.fill({
    'Current password': 'not this one',
    'New password': password,
    'Repeat new password': 'a slip',
  });
  await phone.tap('Continue');
  await expect(phone.text('The two passwords don’t match.')).toBeVisible();
  await phone.fill({ 'Repeat new password': password });
  await phone.tap('Continue');
  await expect(phone.text('Wrong password. 4 tries left.')).toBeVisible();
  await phone.fill({ 'Current password': anna.password });
  await phone.tap('Continue');
  await phone.enterCode();
  await phone.tap('Change password');
  await expect(phone.text('Password changed')).toBeVisible();
  await expect(otherPhone.call(getProfile)).rejects.toMatchObject({
    status: 401,
  });

  await phone.tap('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(phone.field('Customer code')).toHaveValue('');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${anna.id}|keychain`),
  );
  await phone.signInByHand({ ...anna, password });
});

test('biometrics turn on, pay with no SMS, fall back to the code and turn off', async ({
  bank,
  phone,
  t,
}) => {
  const anna = await bank.newCustomer();
  await enrolPhone(anna, 'Fairphone 5');
  await phone.setSwitches({ sensor: 'face' });
  await phone.signIn(anna);
  await enrolBiometrics(phone, t);
  const lastSms = await phone.lastSms();
  const topUp = async cut => {
    await phone.tap(t('home.shortcuts.topUp'));
    await phone.fill({ [t('topUps.number')]: '333 765 4321' });
    await phone.tap('TIM');
    await phone.tap(cut);
    await phone.tap('Continue');
    await phone.tap(/^Pay €/);
  };

  await topUp(/10/);
  await phone.answerBiometrics();
  await expect(phone.text('Top-up executed')).toBeVisible();
  expect(await phone.lastSms()).toEqual(lastSms);
  await phone.tap(t('common.backHome'));

  await phone.addFinger();
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await topUp(/20/);
  await expect(phone.text('Biometrics didn’t work')).toBeVisible();
  await phone.tap('Enter the code we texted you');
  await expect(phone.field('One-time code')).toBeInViewport();
  await phone.enterCode();
  await phone.tap(/^Pay €/);
  await expect(phone.text('Top-up executed')).toBeVisible();
  await phone.tap(t('common.backHome'));

  await phone.tap('Settings');
  await phone.tap('Enrolled phones');
  await expect(phone.text('This phone')).toBeVisible();
  await phone.tap('Remove Fairphone 5');
  await phone.tap(/^Remove$/);
  await expect(phone.text('Fairphone 5')).toBeHidden();
  await phone.tap('Back');
  await phone.tap('Face ID');
  await expect(phone.control('Face ID')).not.toBeChecked();
  expect((await anna.call(getProfile)).biometricsEnabled).toBe(false);
});
