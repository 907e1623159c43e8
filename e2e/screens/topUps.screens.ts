import { DEMO_LOGINS } from '../../dev/demo/logins';
import { OPERATOR_OUT_OF_SERVICE } from '../../dev/demo/phoneLines';
import { nthNumber, savedTopUp } from '../../dev/testing/topUps';
import { authoriseByCode, fillOwnTopUp, openTile } from '../support/payments';
import { tour } from './tour';

tour('the top-up form and quick-repeat', async ({ phone, t, shot }) => {
  await phone.signIn(DEMO_LOGINS.giulia);
  await openTile({ phone, t }, 'topUp');
  await phone.tap(t('common.continue'));
  await shot('form-errors');
  await phone.tap(t('topUps.myNumber'));
  await shot('form');
  await phone.tap('Nonna');
  await phone.tap(t('topUps.changeName'));
  await shot('name-number');
  await phone.tap(t('common.close'));
  await phone.tap(t('topUps.others'));
  await shot('other-operators');
  await phone.tap(OPERATOR_OUT_OF_SERVICE.name);
  await shot('out-of-service');

  await phone.tap(t('common.back'));
  await phone.tap(t('quickRepeat.title'));
  await shot('quick-repeat');
  await phone.tap(t('quickRepeat.editNamed', { name: 'Ricarica Luca' }));
  await phone.tap(t('common.delete'));
  await shot('quick-repeat-delete');
});

tour('how a top-up ends', async ({ bank, phone, t, language, shot }) => {
  const customer = await bank.newCustomer({ language });
  await savedTopUp(customer);
  for (let index = 1; index < 20; index++)
    await savedTopUp(customer, { phone: nthNumber(index) });
  await bank.simulator.put(`/phones/${customer.phone}`, { operator: 'tim' });
  await phone.signIn(customer);
  await fillOwnTopUp({ phone, t });
  await phone.tap(t('common.continue'));
  await shot('review');
  await authoriseByCode(phone);
  await phone.text(t('payments.outcome.topUp.rejected')).waitFor();
  await shot('refused');

  await phone.tap(t('payments.editAndRetry'));
  await phone.tap('TIM');
  await phone.tap(t('common.continue'));
  await authoriseByCode(phone);
  await phone.text(t('payments.outcome.topUp.executed')).waitFor();
  await shot('executed');
  await phone.tap(t('quickRepeat.save'));
  await phone.tap('0002');
  await shot('quick-repeat-full');
});
