import { afterEach, expect, test, vi } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { newInstrument } from '../../dev/testing/newInstrument';
import { newInvestor } from '../../dev/testing/newInvestor';
import { askMarket, ticketOf } from '../gateways/market';
import { endOrder } from './endOrder';
import { FOLLOW_LEASE_MS, followOrder } from './followOrder';

const bank = bankForTests({ now: '2027-01-07T10:00:00+01:00' });

const UNTOUCHED = { available: 100_000, accounting: 100_000 };
const HELD = { available: 89_650, accounting: 100_000 };
const PAID = { available: 89_850, accounting: 89_850 };

const setFault = fault => bank.simulator.put('/faults/market', fault);
const tradesOf = order =>
  bank.simulator.books.filter(({ reference }) => reference === order.reference);
afterEach(() => setFault({}));

async function buyTenUnits({ fault = {}, market = {} }) {
  const fund = await newInstrument(bank);
  const anna = await newInvestor(bank);
  await Promise.all([fund.setMarket(market), setFault(fault)]);
  return { anna, fund, order: await anna.submit('buy', fund.isin, '10') };
}

async function expectFilledOnce({ anna, order }) {
  expect((await anna.ended(order)).status).toBe('filled');
  expect(await anna.balances()).toEqual(PAID);
  expect(await anna.positions()).toMatchObject([{ quantity: '10' }]);
  expect(tradesOf(order)).toMatchObject([{ amountCents: 10_000 }]);
}

test.each(['down', 'slow', 'garbled', 'lostReply'])(
  'an order fills once when the market is %s',
  async mode => {
    await expectFilledOnce(
      await buyTenUnits({ fault: { mode, delayMs: 300, times: 1 } }),
    );
  },
);

test('a fill whose answer does not come keeps its hold until the bank asks again', async () => {
  const purchase = await buyTenUnits({
    fault: { mode: 'late', delayMs: 60_000, times: 1 },
  });
  await vi.waitFor(
    () => expect(tradesOf(purchase.order)).toHaveLength(1),
    5000,
  );
  expect(await purchase.anna.balances()).toEqual(HELD);
  bank.clock.advance(FOLLOW_LEASE_MS);
  await expectFilledOnce(purchase);
});

test('several processes that hear of one fill book it once', async () => {
  const purchase = await buyTenUnits({ market: { outcome: 'wait' } });
  await purchase.fund.setMarket({});
  await Promise.all(
    [1, 2, 3, 4].map(() => followOrder.run(purchase.order, bank.services)),
  );
  await expectFilledOnce(purchase);
});

test('a cancellation waits for a market that is down, and the money stays held', async () => {
  const { anna, order } = await buyTenUnits({
    fault: { mode: 'down' },
    market: { outcome: 'wait' },
  });
  expect(await anna.cancel(order)).toMatchObject({
    status: 'submitted',
    cancelRequestedAt: expect.any(String),
  });
  expect(await anna.balances()).toEqual(HELD);

  await setFault({});
  expect((await anna.ended(order)).status).toBe('cancelled');
  expect(await anna.balances()).toEqual(UNTOUCHED);
});

test('an order that reaches the market after its cancellation is not filled', async () => {
  const { anna, fund, order } = await buyTenUnits({
    fault: { mode: 'down' },
    market: { outcome: 'wait' },
  });
  await setFault({});
  await anna.cancel(order);
  await fund.setMarket({});
  expect(await askMarket(bank.services.gateways.market, order)).toMatchObject({
    status: 'cancelled',
  });
  expect(tradesOf(order)).toEqual([]);
});

test('a cancellation loses to a fill that the bank had not heard of', async () => {
  const purchase = await buyTenUnits({
    fault: { mode: 'lostReply', times: 1 },
  });
  await vi.waitFor(
    () => expect(tradesOf(purchase.order)).toHaveLength(1),
    5000,
  );
  await expect(purchase.anna.cancel(purchase.order)).rejects.toMatchObject({
    code: 'orderNotCancellable',
  });
  await expectFilledOnce(purchase);
});

test('a cancellation racing a fill has one winner, on which bank and market agree', async () => {
  const fund = await newInstrument(bank);
  const anna = await newInvestor(bank);
  let fills = 0;
  for (const fillAfterMs of [0, 0, 1, 2, 4, 8, 16, 32, 64, 5000]) {
    await fund.setMarket({ fillAfterMs });
    const order = await anna.submit('buy', fund.isin, '2');
    const [cancellation] = await Promise.allSettled([
      anna.cancel(order),
      followOrder.run(order, bank.services),
    ]);
    const filled = cancellation.status === 'rejected';
    expect((await anna.ended(order)).status).toBe(
      filled ? 'filled' : 'cancelled',
    );
    expect(tradesOf(order)).toHaveLength(Number(filled));
    fills += Number(filled);
  }
  const left = 100_000 - fills * 2150;
  expect(await anna.balances()).toEqual({ available: left, accounting: left });
});

test('a fill above the limit is refused by the gateway client and by the database', async () => {
  const { anna, order } = await buyTenUnits({ market: { outcome: 'wait' } });
  const report = { ...ticketOf(order), status: 'filled', price: '10.21' };
  await expect(askMarket({ json: async () => report }, order)).rejects.toThrow(
    'filled above the limit',
  );
  await expect(
    bank.db.transaction(tx => endOrder(tx, order.id, report, bank.clock.now())),
  ).rejects.toThrow('fills_within_limits');
  expect(await anna.balances()).toEqual(HELD);
});
