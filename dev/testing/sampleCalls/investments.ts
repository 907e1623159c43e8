import * as api from '../../../domain/investments/api';
import * as backoffice from '../../../domain/investments/backoffice';
import { pensionStatement } from '../../demo/investments/pensionStatement';
import { newInstrument } from '../newInstrument';
import { byId, idOf, sample, todayOf, type Scene } from './sample';

const CODE = { method: 'code' as const };

const listed = async (scene: Scene) => ({
  isin: (await newInstrument(scene)).isin,
});

const purchase = async (scene: Scene) => ({
  body: {
    accountId: scene.customer.accountId,
    positionIsin: (await listed(scene)).isin,
    side: 'buy' as const,
    quantity: '2.5',
  },
});

const prepared = async (scene: Scene) =>
  idOf(await scene.customer.call(api.createOrder, await purchase(scene)));

export const investmentSamples = [
  sample(api.getInstrument, async scene => ({ params: await listed(scene) })),
  sample(api.listPrices, async scene => ({
    params: await listed(scene),
    query: { range: '1y' as const },
  })),
  sample(api.createOrder, purchase),
  ...byId(prepared, api.getOrder, api.cancelOrder),
  sample(api.challengeOrder, async scene => ({
    params: await prepared(scene),
    body: CODE,
  })),
  sample(api.authoriseOrder, async scene => {
    const params = await prepared(scene);
    const challenge = await scene.customer.call(api.challengeOrder, {
      params,
      body: CODE,
    });
    return { params, body: await scene.customer.proofFor(challenge) };
  }),
  sample(backoffice.publishInstrument, async scene => {
    const { isin, setMarket, giveTo, ...body } = await newInstrument(scene);
    return { params: { isin }, body };
  }),
  sample(backoffice.publishPrices, async scene => ({
    params: await listed(scene),
    body: { items: [{ day: todayOf(scene), price: '10.25' }] },
  })),
  sample(backoffice.transferPosition, async scene => ({
    params: idOf(scene.customer),
    body: {
      ...(await listed(scene)),
      direction: 'in' as const,
      quantity: '12',
      price: '9.5',
    },
  })),
  sample(backoffice.publishPensionStatement, scene => ({
    params: idOf(scene.customer),
    body: pensionStatement(todayOf(scene)),
  })),
];
