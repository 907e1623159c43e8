import { DEMO_LOGINS } from '../../dev/demo/logins';
import { personaliseAccount } from '../../domain/accounts/api';
import { bookMovement } from '../../domain/accounts/backoffice';
import { holdFunds } from '../../dev/testing/holdFunds';
import { tour } from './tour';

tour('home and movements', async ({ phone, t, shot }) => {
  await phone.signIn(DEMO_LOGINS.giulia);
  await shot('home');
  await phone.tap(t('home.allMovements'));
  await shot('detail');
  await phone.tap(t('accounts.filters.period'));
  await shot('period');
  await phone.tap(t('accounts.filters.presets.last3Months'));
  await phone.tap(t('accounts.filters.amount'));
  await phone.fill({ [t('accounts.filters.min')]: '50' });
  await shot('amount');
  await phone.tap(t('accounts.filters.apply'));
  await phone.tap(t('accounts.filters.type'));
  await phone.tap(t('accounts.directions.out'));
  await shot('type');
  await phone.tap(t('accounts.filters.apply'));
  await phone.tap(t('accounts.export.title'));
  await shot('export');
  await phone.tap(t('common.close'));
  await phone.fill({ [t('accounts.list.search')]: 'gelato' });
  await phone.text(t('accounts.list.empty')).waitFor();
  await shot('nothing-found');
  await phone.tap(t('common.back'));

  await phone.tap(t('accounts.months.title'));
  await phone.tap(t('accounts.months.previous'));
  await shot('months');
  await phone.tap(t('common.back'));
  await phone.tap(t('home.shortcuts.receive'));
  await phone.fill({ [t('accounts.receive.amount')]: '27,50' });
  await shot('receive');
  await phone.tap(t('common.back'));

  await phone.tap(t('home.hideAmounts'));
  await phone.goOffline();
  await shot('home-offline');
});

tour('long names and large sums', async ({ phone, bank, t, shot }) => {
  const customer = await bank.newCustomer({
    balanceCents: 0,
    overdraftCents: 100_000,
  });
  const params = { id: customer.accountId };
  await bank.backoffice.call(bookMovement, {
    params,
    body: {
      amountCents: 123_456_789,
      counterparty:
        'Consorzio delle Cooperative Sociali dell’Alta Valle del Tevere Società',
      description: 'Saldo della vendita del podere',
    },
  });
  await holdFunds(bank, customer.accountId, 4000);
  await customer.call(personaliseAccount, {
    params,
    body: { customName: 'Risparmi per la casa in Umbria', hidden: true },
  });

  await phone.signIn(customer);
  await shot('all-hidden');
  await phone.tap(t('accounts.personalise.title'));
  await shot('personalise');
  await phone.tap('Risparmi');
  await phone.tap(t('accounts.personalise.hide'));
  await shot('personalise-sheet');
  await phone.tap(t('common.close'));
  await shot('personalise-discard');
  await phone.tap(t('common.save'));
  await phone.text(t('accounts.personalise.saved')).waitFor();
  await phone.tap(t('common.back'));
  await shot('home-large');
  await phone.tap(t('accounts.accountingBalance'));
  await shot('balances');
  await phone.tap(t('common.close'));
  await phone.tap('Consorzio');
  await shot('movement');
  await phone.tap(t('common.back'));
  await phone.tap('Cascina Verde');
  await shot('movement-pending');
});

tour('a new account', async ({ phone, t, shot }) => {
  await phone.signIn(DEMO_LOGINS.sara);
  await shot('home-empty');
  await phone.setConditions({ error: 'internalError' });
  await phone.tap(t('accounts.months.title'));
  await shot('months-failed');
  await phone.setConditions({});
  await phone.tap(t('common.retry'));
  await shot('months-empty');
  await phone.tap(t('common.back'));
  await phone.setConditions({ delayMs: 14_000 });
  await phone.tap(t('home.allMovements'));
  await shot('detail-loading', { loading: true });
});
