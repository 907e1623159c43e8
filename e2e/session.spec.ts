import { changeSmsNumber } from '../domain/settings/backoffice';
import { expect, test } from './fixtures';
import { enrolBiometrics } from './support/enrolBiometrics';
import { setVisibility } from './support/setVisibility';

const NUMBER = '333 765 4321';

const stored = page => page.evaluate(() => JSON.stringify(localStorage));

async function openTopUp(phone, t) {
  await phone.tap(t('home.shortcuts.topUp'));
  const number = phone.field(t('topUps.number'));
  await number.waitFor();
  // Winding the clock on would time out a call that is still open.
  await phone.settle();
  return number;
}

test('inactivity warns, signs out and locks the draft; a second customer sees nothing of it', async ({
  bank,
  phone,
  page,
  t,
}) => {
  const anna = await bank.newCustomer({ balanceCents: 421_860 });
  const bruno = await bank.newCustomer({
    fullName: 'Bruno Galli',
    language: 'en',
  });
  await page.clock.install();
  await phone.signIn(anna);
  const number = await openTopUp(phone, t);

  await page.clock.fastForward('04:00');
  await number.fill(NUMBER);
  await page.clock.fastForward('04:35');
  await phone.tap('Stay signed in');
  await expect(phone.text('Still there?')).toBeHidden();
  await page.clock.fastForward('04:00');
  await expect(number).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(phone.text('after 5 minutes of inactivity')).toBeVisible();

  await phone.signInByHand(anna);
  await expect(await openTopUp(phone, t)).toHaveValue(NUMBER);

  await page.clock.fastForward('05:00');
  await phone.settle();
  expect(await stored(page)).toContain('421860');
  await phone.signInByHand(bruno);
  await expect(await openTopUp(phone, t)).toHaveValue('');
  expect(await stored(page)).not.toMatch(
    new RegExp(`${anna.id}|Anna|${NUMBER}`),
  );
});

test('in the background amounts are masked and the five minutes run, as they do across a restart', async ({
  bank,
  phone,
  page,
}) => {
  const anna = await bank.newCustomer();
  const sleepFiveMinutes = async () =>
    page.clock.setSystemTime(await page.evaluate(() => Date.now() + 300_000));
  await page.clock.install();
  await phone.signIn(anna);

  await setVisibility(page, 'hidden');
  await expect(page.locator('body')).not.toContainText('1,000');
  await setVisibility(page, 'visible');
  await expect(phone.text('€1,000.00')).toBeVisible();

  await setVisibility(page, 'hidden');
  await sleepFiveMinutes();
  await setVisibility(page, 'visible');
  await expect(phone.text('after 5 minutes of inactivity')).toBeVisible();

  await phone.signInByHand(anna);
  await page.goto('/blank.html');
  await sleepFiveMinutes();
  await phone.open();
  await expect(phone.text('after 5 minutes of inactivity')).toBeVisible();
});

test('a 401 returns to sign-in', async ({ bank, phone, t }) => {
  const anna = await bank.newCustomer();
  await phone.signIn(anna);
  await bank.backoffice.call(changeSmsNumber, {
    params: { id: anna.id },
    body: { phone: NUMBER },
  });
  await phone.tap(t('home.shortcuts.receive'));
  await expect(phone.text('Your session has ended')).toBeVisible();
  await expect(phone.text('€1,000.00')).toBeHidden();
});

test('an offline start shows the balances, after five minutes only behind biometrics, and recovers', async ({
  bank,
  phone,
  page,
  t,
}) => {
  const anna = await bank.newCustomer();
  await page.clock.install();
  await phone.setSwitches({ sensor: 'face' });
  await phone.signIn(anna);
  await enrolBiometrics(phone, t);

  await phone.setConditions({ offline: true });
  await anna.book(500);
  await phone.open();
  await expect(phone.text('You are offline. Balances as of')).toBeVisible();
  await expect(phone.text('€1,000.00')).toBeVisible();
  await phone.setConditions({});
  await expect(phone.text('€1,005.00')).toBeVisible();

  await phone.setConditions({ offline: true });
  await page.clock.fastForward('05:00');
  await phone.open();
  await phone.tap('Use Face ID');
  await phone.answerBiometrics('fail');
  await expect(phone.text('Biometrics didn’t work')).toBeVisible();
  await expect(phone.text('€1,005.00')).toBeHidden();
  await phone.tap('Use Face ID');
  await phone.answerBiometrics();
  await expect(phone.text('€1,005.00')).toBeVisible();

  await phone.setConditions({});
  await expect(phone.text('Your session has ended')).toBeVisible();
});
