import { enrolPhone } from '../../dev/testing/enrolPhone';
import { tour } from './tour';

tour('settings', async ({ phone, bank, t, shot }) => {
  const customer = await bank.newCustomer({
    fullName: 'Maria Vittoria Della Rovere',
  });
  const back = () => phone.tap(t('common.back'));
  await phone.setSwitches({ sensor: 'fingerprint' });
  await phone.signIn(customer);
  await phone.tap(t('home.settings'));
  await shot('main');

  await phone.tap(t('settings.profile.title'));
  await shot('profile');
  await back();

  await phone.tap(t('settings.links.ChangePassword.title'));
  await shot('password');
  await phone.fill({
    [t('settings.password.current')]: 'not this one',
    [t('settings.password.new')]: 'una frase nuova',
    [t('settings.password.repeated')]: 'una frase nuova',
  });
  await phone.tap(t('common.continue'));
  await shot('password-wrong');
  await phone.fill({ [t('settings.password.current')]: customer.password });
  await phone.tap(t('common.continue'));
  await phone.enterCode();
  await shot('password-code');
  await back();
  await back();

  await phone.tap(t('settings.signOut.action'));
  await shot('sign-out');
  await phone.tap(t('common.cancel'));

  await phone.tap(t('settings.links.EnrolledPhones.title'));
  await shot('phones-empty');
  await enrolPhone(customer, 'Fairphone 5');
  await phone.tap(t('settings.phones.enrol'));
  await shot('biometrics');
  await phone.tap(t('settings.biometrics.sendCode'));
  await phone.enterCode();
  await shot('biometrics-code');
  await phone.tap(t('settings.biometrics.turnOn'));
  await shot('phones');
  await phone.tap(t('settings.phones.removeNamed', { name: 'Fairphone 5' }));
  await shot('phone-removal');
});
