import { newInstrument } from '../dev/testing/newInstrument';
import { addDays, romeDay } from '../domain/calendar/days';
import { publishPrices } from '../domain/investments/backoffice';
import { expect, test } from './fixtures';

test('a customer with no investments buys a fund from the catalogue', async ({
  bank,
  phone,
  page,
}) => {
  const fund = await newInstrument(bank, { name: 'Fondo Faggeta' });
  await bank.backoffice.call(publishPrices, {
    params: { isin: fund.isin },
    body: {
      items: [{ day: addDays(romeDay(bank.clock.now()), -60), price: '8' }],
    },
  });
  await fund.setMarket({ price: '10.1' });
  const anna = await bank.newCustomer();
  await phone.signIn(anna);

  await phone.tap('Invest');
  await expect(phone.control('Visit the Shop')).toBeVisible();
  await phone.tap('Funds and securities');
  await phone.fill({ 'Search by name or ISIN': ' FAGGETA' });
  await phone.tap('Fondo Faggeta');

  await expect(phone.text('+25.00%')).toBeVisible();
  const chart = page.getByRole('img', { name: /^Price history/ });
  await expect(chart.locator('canvas')).toBeVisible();
  await chart.click({ position: { x: 10, y: 60 } });
  await expect(phone.text('€8.000')).toBeVisible();
  await phone.tap('1M');
  await expect(phone.text('€10.000')).toBeVisible();

  await phone.tap('Buy');
  await phone.fill({ 'Number of units': '99' });
  await expect(phone.text(/this needs €1,011.30/)).toBeVisible();
  await expect(phone.control('Continue')).toBeDisabled();
  await phone.fill({ 'Number of units': '30,5' });
  await phone.tap('Continue');
  await expect(phone.text(/We will set aside €312.60/)).toBeVisible();
  await phone.enterCode();
  await phone.tap('Confirm purchase');

  await expect(phone.text('Order filled')).toBeVisible();
  await expect(phone.text('€309.55')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.text('30.500 units')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.text('−€3.05 (−0.99%) since purchase')).toBeVisible();
  expect(await anna.balances()).toEqual({
    available: 69_045,
    accounting: 69_045,
  });
});

test('a sale can be cancelled while it waits, and is placed once though its answer is lost', async ({
  bank,
  phone,
  page,
}) => {
  const share = await newInstrument(bank, {
    name: 'Azioni Sorgente',
    instrumentType: 'bankShare',
    price: '60',
  });
  const anna = await bank.newCustomer({ balanceCents: 0 });
  await share.giveTo(anna, '12', '50');
  await share.setMarket({ outcome: 'wait' });
  await phone.signIn(anna);
  await phone.tap('Invest');
  await phone.tap('Azioni Sorgente');

  await expect(phone.control('Sell')).toBeEnabled();
  await phone.settle();
  await phone.goOffline();
  await expect(phone.control('Sell')).toBeDisabled();
  await phone.goOnline();

  async function sellAll() {
    await phone.tap('Sell');
    await phone.tap('Sell all');
    await phone.tap('Continue');
    await phone.enterCode();
    await phone.tap('Confirm sale');
    await expect(phone.text('Order submitted')).toBeVisible();
  }

  await sellAll();
  await phone.tap('Cancel order');
  await phone.tap('Yes, cancel it');
  await expect(phone.text('Order cancelled')).toBeVisible();
  await phone.tap('Done');

  await page.route('**/v1/orders/*/authorise', async route => {
    await route.fetch();
    await route.fulfill({ status: 503, json: { code: 'serviceUnavailable' } });
  });
  await sellAll();
  await share.setMarket({ price: '61' });
  await expect(phone.text('Order filled')).toBeVisible();
  await phone.tap('Done');
  await phone.tap('Back');
  await expect(phone.text('No investments yet')).toBeVisible();

  await phone.tap('Orders');
  await expect(phone.text('+€732.00')).toBeVisible();
  await expect(phone.text('Cancelled')).toBeVisible();
  expect((await anna.balances()).available).toBe(73_200);
});
