import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { newInstrument } from '../../dev/testing/newInstrument';
import { newInvestor } from '../../dev/testing/newInvestor';
import { wrongProof } from '../../dev/testing/wrongProof';
import { MINUTE_MS } from '../../domain/calendar/days';
import * as api from '../../domain/investments/api';

const bank = bankForTests({ now: '2027-01-07T10:00:00+01:00' });

const refusalsOf = async calls =>
  (await Promise.allSettled(calls)).flatMap(
    result => result.reason?.code ?? [],
  );

/** Gets every code first, so that the authorisations themselves race. */
async function authoriseTogether(investor, orders) {
  const inputs = [];
  for (const order of orders)
    inputs.push({
      params: { id: order.id },
      body: await investor.requestCode(order),
    });
  return refusalsOf(
    inputs.map(input => investor.call(api.authoriseOrder, input)),
  );
}

test('a purchase holds its estimate and margin, and its fill changes ledger, quantity and average price', async () => {
  const fund = await newInstrument(bank);
  const anna = await newInvestor(bank);
  await fund.giveTo(anna, '10', '8');
  await fund.setMarket({ outcome: 'wait' });

  const order = await anna.submit('buy', fund.isin, '30.000');
  expect(order).toMatchObject({
    status: 'submitted',
    quantity: '30',
    totalCents: 30_150,
    maxCents: 30_750,
  });
  expect((await anna.lastSms()).text).toContain(
    'comprare Fondo Sorgente (30 quote) per non più di 307,50 EUR',
  );
  expect(await anna.balances()).toEqual({
    available: 69_250,
    accounting: 100_000,
  });

  await fund.setMarket({ price: '10.1' });
  expect(await anna.ended(order)).toMatchObject({
    status: 'filled',
    price: '10.1',
    totalCents: 30_450,
  });
  expect(await anna.balances()).toEqual({
    available: 69_550,
    accounting: 69_550,
  });
  expect(await anna.positions()).toMatchObject([
    {
      quantity: '40',
      avgPrice: '9.575',
      valueCents: 40_000,
      costCents: 38_300,
    },
  ]);
});

test('a sale of bonds pays their value and accrued interest, less the fee', async () => {
  const btp = await newInstrument(bank, {
    instrumentType: 'govBond',
    price: '98.45',
    bond: { couponRate: '4', couponsPerYear: 2, maturityDate: '2035-04-30' },
  });
  const anna = await newInvestor(bank, { balanceCents: 0 });
  await btp.giveTo(anna, '6000', '95');

  expect(await anna.trade('sell', btp.isin, '5000')).toMatchObject({
    status: 'filled',
    totalCents: 495_276,
  });
  expect(
    await bank.db.all(
      'select amount_cents, category, value_date from entries where account_id = $1 order by id',
      [anna.accountId],
    ),
  ).toEqual([
    { amountCents: -985, category: 'fees', valueDate: '2027-01-11' },
    { amountCents: 496_261, category: 'savings', valueDate: '2027-01-11' },
  ]);
  expect(await anna.positions()).toMatchObject([
    { quantity: '1000', avgPrice: '95' },
  ]);

  await expect(anna.prepare('sell', btp.isin, '500')).rejects.toMatchObject({
    code: 'quantityNotInLots',
  });
  await anna.trade('sell', btp.isin, '1000');
  expect(await anna.positions()).toEqual([]);
});

test('a price past the margin rejects a purchase and frees its money', async () => {
  const fund = await newInstrument(bank);
  const anna = await newInvestor(bank);
  await fund.setMarket({ price: '10.200001' });
  expect(await anna.trade('buy', fund.isin, '30')).toMatchObject({
    status: 'rejected',
    reason: 'priceAboveLimit',
  });
  expect(await anna.balances()).toEqual({
    available: 100_000,
    accounting: 100_000,
  });
});

test('neither money nor units can be spent twice', async () => {
  const fund = await newInstrument(bank);
  const anna = await newInvestor(bank);
  await fund.giveTo(anna, '100');
  await fund.setMarket({ outcome: 'wait' });
  const twice = side =>
    Promise.all([1, 2].map(() => anna.prepare(side, fund.isin, '60')));

  expect(await authoriseTogether(anna, await twice('buy'))).toEqual([
    'insufficientFunds',
  ]);
  expect(await authoriseTogether(anna, await twice('sell'))).toEqual([
    'insufficientUnits',
  ]);
  expect(await anna.positions()).toMatchObject([
    { quantity: '100', sellableQuantity: '40' },
  ]);

  for (const order of (await anna.call(api.listOrders)).items) {
    expect(await anna.cancel(order)).toMatchObject({ status: 'cancelled' });
  }
  expect(await anna.positions()).toMatchObject([{ sellableQuantity: '100' }]);
  expect((await anna.balances()).available).toBe(100_000);
});

test.each([
  [
    'buy',
    '99',
    { code: 'orderNotCovered', dueCents: 101_130, remainingCents: 100_000 },
  ],
  ['buy', '0.5', { code: 'orderTooSmall' }],
  ['buy', '99999999', { code: 'orderTooLarge' }],
  ['sell', '1', { code: 'insufficientUnits' }],
  ['buy', '0', { fields: { quantity: 'tooSmall' } }],
  ['buy', 1.5, { fields: { quantity: 'invalid' } }],
])('refuses to %s %j units', async (side, quantity, refusal) => {
  const { isin } = await newInstrument(bank);
  const anna = await newInvestor(bank);
  await expect(anna.prepare(side, isin, quantity)).rejects.toMatchObject(
    refusal,
  );
});

test('one idempotency key makes one order, which only its customer can reach', async () => {
  const { isin } = await newInstrument(bank);
  const [anna, other] = [await newInvestor(bank), await newInvestor(bank)];
  const create = quantity =>
    anna.call(api.createOrder, {
      idempotencyKey: 'once',
      body: {
        accountId: anna.accountId,
        positionIsin: isin,
        side: 'buy',
        quantity,
      },
    });

  const [order, twin] = await Promise.all([create('5'), create('5')]);
  expect(twin.id).toBe(order.id);
  expect(
    await refusalsOf([
      create('6'),
      other.read(order),
      other.cancel(order),
      other.requestCode(order),
    ]),
  ).toEqual(['idempotencyConflict', 'notFound', 'notFound', 'notFound']);
});

test('three wrong codes cancel an order', async () => {
  const { isin } = await newInstrument(bank);
  const anna = await newInvestor(bank);
  const order = await anna.prepare('buy', isin, '5');
  const input = {
    params: { id: order.id },
    body: wrongProof(await anna.requestCode(order)),
  };
  for (const code of ['wrongCode', 'wrongCode', 'tooManyWrongCodes']) {
    await expect(anna.call(api.authoriseOrder, input)).rejects.toMatchObject({
      code,
    });
  }
  expect(await anna.read(order)).toMatchObject({
    status: 'cancelled',
    reason: 'tooManyWrongCodes',
  });
});

test('authorised orders are listed newest first, a page at a time', async () => {
  const { isin } = await newInstrument(bank);
  const anna = await newInvestor(bank);
  for (const quantity of ['1', '2', '3'])
    await anna.trade('buy', isin, quantity);
  await anna.prepare('buy', isin, '4');

  const first = await anna.call(api.listOrders, { query: { limit: 2 } });
  const second = await anna.call(api.listOrders, {
    query: { limit: 2, cursor: first.nextCursor },
  });
  expect(
    [...first.items, ...second.items].map(order => order.quantity),
  ).toEqual(['3', '2', '1']);
  expect(second.nextCursor).toBeUndefined();
});

test('an old estimate cannot be authorised', async () => {
  const { isin } = await newInstrument(bank);
  const anna = await newInvestor(bank);
  const order = await anna.prepare('buy', isin, '5');
  bank.clock.advance(16 * MINUTE_MS);
  await anna.signIn();
  await expect(anna.authorise(order)).rejects.toMatchObject({
    code: 'orderExpired',
  });
});

test('an instrument that is suspended after the estimate is not bought', async () => {
  const fund = await newInstrument(bank);
  const anna = await newInvestor(bank);
  const order = await anna.call(api.createOrder, {
    body: {
      accountId: anna.accountId,
      positionIsin: fund.isin,
      side: 'buy',
      quantity: '3',
    },
  });
  await bank.db.run('update instruments set tradable = false where isin = $1', [
    fund.isin,
  ]);
  expect(await authoriseTogether(anna, [order])).toEqual([
    'instrumentNotTraded',
  ]);
});

test('an estimate that nobody authorised is forgotten after a day', async () => {
  const { isin } = await newInstrument(bank);
  const anna = await newInvestor(bank);
  const filled = await anna.trade('buy', isin, '3');
  await anna.prepare('buy', isin, '3');
  bank.clock.advance(25 * 3_600_000);
  await bank.sweep();
  expect(
    await bank.db.all('select id from orders where customer_id = $1', [
      anna.id,
    ]),
  ).toEqual([{ id: filled.id }]);
});
