import { DEMO_LOGINS } from '../../dev/demo/logins';
import { presentBill } from '../../dev/testing/bills';
import { openTile } from '../support/payments';
import { tour } from './tour';

tour('RiBa, direct debits and Coming up', async tools => {
  const { phone, t, shot } = tools;
  const back = () => phone.tap(t('common.back'));
  await phone.signIn(DEMO_LOGINS.giulia);
  await openTile(tools, 'riba');
  await shot('bills');
  await phone.tap('Falegnameria');
  await shot('bill');
  await phone.tap(t('collections.refuse.action'));
  await shot('bill-refuse');
  await phone.tap(t('common.cancel'));
  await back();
  await phone.tap(t('collections.mandates.tab'));
  await shot('mandates');
  await phone.tap('Auto in Comune');
  await shot('mandate');
  await back();
  await back();
  await phone.tap(t('collections.comingUp.title'));
  await shot('coming-up');
});

tour('nothing due, then more than the balance', async tools => {
  const { phone, bank, t, shot } = tools;
  const anna = await bank.newCustomer();
  await phone.signIn(anna);
  await openTile(tools, 'riba');
  await shot('bills-empty');
  await phone.tap(t('collections.mandates.tab'));
  await shot('mandates-empty');
  await phone.tap(t('common.back'));
  await phone.tap(t('collections.comingUp.title'));
  await shot('coming-up-empty');

  await presentBill(bank, anna, {
    creditor:
      'Consorzio Cooperativo delle Imprese Edili Artigiane della Valbelluna',
    amountCents: 1_284_000,
  });
  await phone.tap(t('common.back'));
  await phone.tap(t('collections.comingUp.title'));
  await shot('coming-up-short');
});
