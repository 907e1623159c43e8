import { DEMO_INSTRUMENTS } from '../../dev/demo/investments/instruments';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { newInstrument } from '../../dev/testing/newInstrument';
import { newInvestor } from '../../dev/testing/newInvestor';
import { expect } from '../fixtures';
import { tour } from './tour';

const { greenBtp, climateFund, waterFund, bankShare } = DEMO_INSTRUMENTS;

tour('portfolio', async ({ phone, t, shot }) => {
  await phone.signIn(DEMO_LOGINS.giulia);
  await phone.tap(t('common.tabs.Investments'));
  await shot('portfolio');
  await phone.tap(t('investments.pension.title'));
  await shot('pension');
  await phone.tap(t('common.back'));
  await phone.tap(greenBtp.name);
  await shot('position');
  await phone.tap(t('investments.action.sell'));
  const nominal = phone.field(t('investments.form.quantity.govBond'));
  await nominal.fill('1500');
  await nominal.blur();
  await shot('sale-refused');
});

tour('orders', async ({ phone, bank, t, shot }) => {
  const customer = await newInvestor(bank, { balanceCents: 800_000 });
  await customer.trade('buy', waterFund.isin, '20');
  await bank.simulator.put(`/market/${bankShare.isin}`, { outcome: 'wait' });
  const waiting = await customer.submit('buy', bankShare.isin, '10');
  await phone.signIn(customer);
  await phone.tap(t('common.tabs.Investments'));
  await shot('empty');
  await phone.tap(t('investments.orders.invitation'));
  await phone.tap(bankShare.name);
  await shot('order-submitted');
  await phone.tap(t('investments.order.cancel'));
  await shot('order-cancel');
  await phone.tap(t('investments.order.keep'));
  await phone.tap(t('common.done'));
  await phone.tap(t('common.back'));
  await customer.cancel(waiting);
  await customer.trade('buy', climateFund.isin, '40');

  await phone.tap(t('investments.catalogue.title'));
  await shot('catalogue');
  await phone.tap(greenBtp.name);
  await phone.tap(t('investments.action.buy'));
  await phone.fill({ [t('investments.form.quantity.govBond')]: '2000' });
  await shot('purchase');
  await phone.tap(t('common.continue'));
  await phone.enterCode();
  await shot('review');
  await phone.tap(t('investments.review.confirm.buy'));
  await expect(phone.text(t('investments.order.heading.filled'))).toBeVisible();
  await shot('order-filled');

  await phone.tap(t('common.done'));
  await phone.tap(t('common.back'));
  await phone.tap(t('common.back'));
  await phone.tap(t('investments.orders.invitation'));
  await shot('orders');
  await phone.tap(waterFund.name);
  await shot('order-rejected');
});

tour('one large position, offline', async ({ phone, bank, t, shot }) => {
  const name =
    'Fondo Internazionale per la Transizione Energetica e la Biodiversità R';
  const fund = await newInstrument(bank, { name, price: '118.274' });
  const customer = await bank.newCustomer();
  await fund.giveTo(customer, '21480.125', '131.5');
  await phone.signIn(customer);
  await phone.tap(t('common.tabs.Investments'));
  await phone.tap(t('investments.pension.title'));
  await shot('no-pension');
  await phone.tap(t('common.back'));
  await phone.tap(t('investments.orders.invitation'));
  await shot('no-orders');
  await phone.tap(t('common.back'));
  await phone.settle();
  await phone.goOffline();
  await shot('offline');
  await phone.tap(name);
  await expect(phone.text(t('investments.position.avgPrice'))).toBeVisible();
  await shot('position-offline');
});
