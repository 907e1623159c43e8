import { DEMO_LOGINS } from '../../dev/demo/logins';
import { topUpRequest } from '../../dev/testing/topUps';
import { STAGE_NAMES } from '../../domain/checkout/stage';
import { createOperation } from '../../domain/payments/api';
import { tour } from './tour';

tour('the Pay hub and the payments list', async ({ phone, t, shot }) => {
  await phone.signIn(DEMO_LOGINS.giulia);
  await phone.tap(t('payments.title'));
  await shot('hub');
  await phone.tap(t('payments.list.title'));
  await shot('list');
});

tour(
  'no payments, then a pending one',
  async ({ bank, phone, t, language, shot }) => {
    const customer = await bank.newCustomer({ language });
    await phone.signIn(customer);
    await phone.tap(t('quickRepeat.allSpoken'));
    await shot('quick-repeat-empty');
    await phone.tap(t('quickRepeat.emptyAction'));
    await phone.tap(t('payments.list.title'));
    await shot('list-empty');
    await phone.tap(t('payments.list.emptyAction'));

    await bank.simulator.put(`/phones/${customer.phone}`, {
      answerAfterMs: 120_000,
    });
    await customer.authorise(
      await customer.call(createOperation, { body: topUpRequest(customer) }),
    );
    await phone.tap(t('payments.list.title'));
    await phone.tap(`${STAGE_NAMES.pending[language]} ·`);
    await shot('pending');
  },
);
