import { expect, test } from 'vitest';
import { pensionStatement } from '../../dev/demo/investments/pensionStatement';
import { bankForTests } from '../../dev/testing/bankForTests';
import { newInstrument } from '../../dev/testing/newInstrument';
import { newInvestor } from '../../dev/testing/newInvestor';
import { addDays } from '../../domain/calendar/days';
import * as api from '../../domain/investments/api';
import * as backoffice from '../../domain/investments/backoffice';

const TODAY = '2027-01-07';
const bank = bankForTests({ now: `${TODAY}T10:00:00+01:00` });

const publishPrices = (isin, items) =>
  bank.backoffice.call(backoffice.publishPrices, {
    params: { isin },
    body: { items },
  });

test('the catalogue leaves out what is suspended or has matured', async () => {
  const fund = await newInstrument(bank);
  const suspended = await newInstrument(bank, { tradable: false });
  await newInstrument(bank, {
    instrumentType: 'bankBond',
    bond: { couponRate: '3', couponsPerYear: 1, maturityDate: TODAY },
  });
  const anna = await newInvestor(bank);

  expect((await anna.call(api.listInstruments)).items).toMatchObject([
    { isin: fund.isin, lastPrice: '10', priceDate: TODAY },
  ]);
  await expect(anna.prepare('buy', suspended.isin, '5')).rejects.toMatchObject({
    code: 'instrumentNotTraded',
  });
});

test('a bond needs its terms, and an instrument keeps its type', async () => {
  const fund = await newInstrument(bank);
  const change = instrumentType =>
    bank.backoffice.call(backoffice.publishInstrument, {
      params: { isin: fund.isin },
      body: { ...fund, instrumentType },
    });
  await expect(change('govBond')).rejects.toMatchObject({
    fields: { bond: 'required' },
  });
  await expect(change('bankShare')).rejects.toMatchObject({
    code: 'instrumentTypeFixed',
  });
});

test('a long price history is thinned, keeping both of its ends', async () => {
  const { isin } = await newInstrument(bank);
  await publishPrices(
    isin,
    Array.from({ length: 1200 }, (_, age) => ({
      day: addDays(TODAY, -age),
      price: `${2000 - age}`,
    })),
  );
  const anna = await newInvestor(bank);
  const history = async range =>
    (await anna.call(api.listPrices, { params: { isin }, query: { range } }))
      .items;

  expect(await history('1m')).toHaveLength(32);
  const threeYears = await history('3y');
  expect(threeYears.length).toBeLessThan(170);
  expect([threeYears[0].day, threeYears.at(-1)]).toEqual([
    '2024-01-07',
    { day: TODAY, price: '2000' },
  ]);
});

test('a price cannot be for a future day, or given twice', async () => {
  const { isin } = await newInstrument(bank);
  const today = { day: TODAY, price: '11' };
  await expect(
    publishPrices(isin, [{ ...today, day: '2027-01-08' }]),
  ).rejects.toMatchObject({ code: 'dateInFuture' });
  await expect(publishPrices(isin, [today, today])).rejects.toMatchObject({
    fields: { 'items[1].day': 'alreadyExists' },
  });
});

test('a transfer of units counts once, and cannot take what a sale holds', async () => {
  const fund = await newInstrument(bank);
  const anna = await newInvestor(bank);
  const transfer = (idempotencyKey, direction, quantity) =>
    bank.backoffice.call(backoffice.transferPosition, {
      idempotencyKey,
      params: { id: anna.id },
      body: { isin: fund.isin, direction, quantity, price: '9' },
    });

  await Promise.all([
    transfer('first', 'in', '20.5'),
    transfer('first', 'in', '20.5'),
  ]);
  await expect(transfer('first', 'in', '21')).rejects.toMatchObject({
    code: 'idempotencyConflict',
  });

  await fund.setMarket({ outcome: 'wait' });
  await anna.submit('sell', fund.isin, '15');
  await expect(transfer('second', 'out', '6')).rejects.toMatchObject({
    code: 'insufficientUnits',
  });
  await transfer('second', 'out', '5.5');
  expect(await anna.positions()).toMatchObject([
    { quantity: '15', sellableQuantity: '0', avgPrice: '9' },
  ]);
});

test('a pension fund is shown to its member alone, with its contributions added up', async () => {
  const [anna, other] = [await newInvestor(bank), await newInvestor(bank)];
  await bank.backoffice.call(backoffice.publishPensionStatement, {
    params: { id: anna.id },
    body: pensionStatement(TODAY),
  });

  const { pensionFund } = await anna.call(api.getPensionFund);
  expect(pensionFund).toMatchObject({
    line: 'balanced',
    balanceCents: 1_248_000,
    contributionsCents: 1_123_200,
  });
  expect(pensionFund.history.slice(-2).map(({ day }) => day)).toEqual([
    '2026-11-30',
    '2026-12-31',
  ]);
  expect(await other.call(api.getPensionFund)).toEqual({ pensionFund: null });
});
