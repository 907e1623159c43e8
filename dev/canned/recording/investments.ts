import { listAccounts } from '../../../domain/accounts/api';
import * as api from '../../../domain/investments/api';
import { DEMO_INSTRUMENTS } from '../../demo/investments/instruments';
import { firstOf, type Recorder } from './recorder';

export async function investments({ customer, record, recordAs }: Recorder) {
  await record(api.getPensionFund);
  const positions = await record(api.listPositions);
  const catalogue = await record(api.listInstruments);
  for (const isin of new Set(
    [...positions.items, ...catalogue.items].map(item => item.isin),
  ))
    await record(api.getInstrument, { params: { isin } });

  const orders = await recordAs({ items: 1 })(api.listOrders, { query: {} });
  for (const { id } of orders.items)
    await record(api.getOrder, { params: { id } });

  // An order for these stays open, so that it can be cancelled.
  const { isin } = DEMO_INSTRUMENTS.bankShare;
  await recordAs({ items: Infinity })(api.listPrices, {
    params: { isin },
    query: { range: '1m' },
  });
  const account = firstOf((await customer.call(listAccounts)).items);
  const { id } = await record(api.createOrder, {
    body: {
      accountId: account.id,
      positionIsin: isin,
      side: 'buy',
      quantity: '2',
    },
  });
  const params = { id };
  await recordAs({ after: api.createOrder })(api.getOrder, { params });
  const challenge = await record(api.challengeOrder, {
    params,
    body: { method: 'code' },
  });
  await record(api.authoriseOrder, {
    params,
    body: await customer.proofFor(challenge),
  });
  await recordAs({ after: api.authoriseOrder })(api.getOrder, { params });
  await record(api.cancelOrder, { params });
  await recordAs({ after: api.cancelOrder })(api.getOrder, { params });
}
