import { DEMO_LOGINS } from '../../dev/demo/logins';
import { SAMPLE_PAYEES } from '../../dev/demo/payees';
import { setInstantLimits } from '../../domain/transfers/api';
import { fillTransfer } from '../support/payments';
import { tour } from './tour';

tour('transfer', async ({ phone, t, shot }) => {
  await phone.signIn(DEMO_LOGINS.giulia);
  await fillTransfer({ phone, t }, SAMPLE_PAYEES.closeMatch, {
    purpose: 'Cassetta di gennaio',
  });
  await phone.field(t('transfers.purpose')).blur();
  await shot('form');
  await phone.tap(t('transfers.payees.title'));
  await shot('payees');
  await phone.tap(t('common.close'));

  for (const [sample, picture] of Object.entries({
    closeMatch: 'close-match',
    match: 'match',
    noMatch: 'no-match',
    unavailable: 'unavailable',
    standardOnly: 'standard-offer',
  })) {
    const { name, iban } = SAMPLE_PAYEES[sample];
    await phone.fill({ [t('transfers.payee')]: name, IBAN: iban });
    await phone.tap(t('common.continue'));
    await phone.control(t('transfers.check.edit')).waitFor();
    await shot(picture);
    await phone.tap(t('transfers.check.edit'));
  }

  await phone.tap(t('common.back'));
  await phone.tap(t('payments.hub.transfer'));
  await shot('standard-resumed');
  await phone.fill({
    [t('transfers.payee')]: '',
    IBAN: 'IT47 P999 9802 4000 0000 0570 114',
    [t('common.amount')]: '15000,01',
  });
  await shot('errors');
});

tour('payment limits', async ({ bank, phone, t, shot }) => {
  const customer = await bank.newCustomer();
  await customer.call(setInstantLimits, {
    body: { perPaymentCents: 25_000, perDayCents: null },
  });
  await phone.signIn(customer);
  await fillTransfer({ phone, t }, SAMPLE_PAYEES.match, { amount: '650' });
  await shot('over-own-limit');
  await phone.tap(t('transfers.changeLimits'));
  await shot('limits');
  await phone.fill({ [t('transfers.limits.perPayment')]: '1000' });
  await phone.tap(t('transfers.limits.save'));
  await shot('raise-limits');
});
