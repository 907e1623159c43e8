import { getReceipt } from '../../../domain/checkout/api';
import * as payments from '../../../domain/payments/api';
import * as quickRepeat from '../../../domain/quickRepeat/api';
import * as topUps from '../../../domain/topUps/api';
import { putOperator } from '../../../domain/topUps/backoffice';
import { topUpRequest } from '../topUps';
import { byId, firstOf, idOf, sample, type Scene } from './sample';

const OTHER_NUMBER = { phone: '+393479876543' };

const prepared = ({ customer }: Scene) =>
  customer.call(payments.createOperation, { body: topUpRequest(customer) });

const paid = ({ customer }: Scene) =>
  customer.pay(topUpRequest(customer, OTHER_NUMBER));

const toSave = async (scene: Scene) => ({
  body: { operationId: (await paid(scene)).id, label: 'Luca' },
});

const saved = async (scene: Scene) =>
  scene.customer.call(quickRepeat.saveQuickRepeat, await toSave(scene));

async function recentNumber(scene: Scene) {
  await paid(scene);
  return firstOf((await scene.customer.call(topUps.listRecentNumbers)).items);
}

export const paymentSamples = [
  sample(payments.createOperation, ({ customer }) => ({
    body: topUpRequest(customer),
  })),
  ...byId(prepared, payments.getOperation, payments.cancelOperation),
  sample(payments.challengeOperation, async scene => ({
    params: idOf(await prepared(scene)),
    body: { method: 'code' as const },
  })),
  sample(payments.authoriseOperation, async scene => {
    const params = idOf(await prepared(scene));
    return { params, body: await scene.customer.requestCode(params) };
  }),
  ...byId(paid, getReceipt),
  sample(quickRepeat.saveQuickRepeat, toSave),
  sample(quickRepeat.renameQuickRepeat, async scene => ({
    params: idOf(await saved(scene)),
    body: { label: 'Nonna' },
  })),
  ...byId(saved, quickRepeat.deleteQuickRepeat),
  sample(topUps.nameNumber, async scene => ({
    params: idOf(await recentNumber(scene)),
    body: { name: 'Nonna' },
  })),
  ...byId(recentNumber, topUps.forgetNumber),
  sample(putOperator, () => ({
    params: { id: 'onda' },
    body: { name: 'Onda', inService: true, rank: 40 },
  })),
];
