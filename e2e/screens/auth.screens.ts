import { signIn } from '../../domain/auth/api';
import { CODE_LIFETIME_MS, SESSION_LIMIT_MS } from '../../domain/auth/rules';
import { setAccess } from '../../domain/settings/backoffice';
import { enrolBiometrics } from '../support/enrolBiometrics';
import { setVisibility } from '../support/setVisibility';
import { tour } from './tour';

tour('sign-in', async ({ phone, page, bank, t, shot }) => {
  const { id, customerCode, password } = await bank.newCustomer();
  const tryPassword = async typed => {
    await phone.fill({
      [t('auth.signIn.customerCode')]: customerCode,
      [t('auth.signIn.password')]: typed,
    });
    await phone.tap(t('common.continue'));
  };
  await page.clock.install();
  await phone.open();
  await phone.field(t('auth.signIn.password')).waitFor();
  await shot('welcome');
  await tryPassword('not this one');
  await shot('wrong-password');

  await tryPassword(password);
  await phone.enterCode('407');
  await shot('code');
  await phone.enterCode('000000');
  await phone.tap(t('auth.signIn.submit'));
  await shot('wrong-code');
  await page.clock.fastForward(CODE_LIFETIME_MS);
  await shot('code-expired');
  await phone.tap(t('common.back'));

  for (let tries = 0; tries < 3; tries++)
    await bank.guest.send('POST', signIn.path, {
      customerCode,
      password: 'no',
    });
  await tryPassword(password);
  await shot('locked');
  await phone.tap(t('auth.signIn.again'));

  await bank.backoffice.call(setAccess, {
    params: { id },
    body: { blocked: true },
  });
  await tryPassword(password);
  await shot('blocked');
});

tour('inactivity', async ({ phone, page, bank, t, shot }) => {
  await page.clock.install();
  await phone.setSwitches({ sensor: 'face' });
  await phone.signIn(await bank.newCustomer());
  await enrolBiometrics(phone, t);
  await page.clock.fastForward('04:30');
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await shot('idle-warning');

  await page.clock.setSystemTime(await page.evaluate(() => Date.now()));
  await page.clock.fastForward('00:31');
  await shot('signed-out');
  await phone.goOffline();
  await shot('offline-unlock');
});

tour('interruptions', async ({ phone, page, bank, t, shot }) => {
  await page.clock.install();
  await phone.signIn(await bank.newCustomer());
  await setVisibility(page, 'hidden');
  await shot('cover');
  await setVisibility(page, 'visible');

  await page.evaluate(
    ms => localStorage.setItem('vault/signedInAt', String(Date.now() - ms)),
    SESSION_LIMIT_MS - 30_000,
  );
  // The crash below is provoked, so its report must not fail the tour.
  await page.addInitScript(() => void (console.error = () => {}));
  await phone.open();
  await phone.text(t('auth.hourUp.title')).waitFor();
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await shot('hour-warning');
  await phone.tap(t('auth.hourUp.stay'));

  await page.route(
    '**/v1/accounts',
    route => route.fulfill({ json: { items: [null] } }),
    { times: 1 },
  );
  await phone.tap(t('home.allMovements'));
  await phone.text(t('auth.recovery.heading')).waitFor();
  await shot('recovery');
  await phone.tap(t('auth.recovery.restart'));
  await phone.control(t('accounts.availableBalance')).waitFor();
});
