import * as api from '../../../domain/collections/api';
import * as backoffice from '../../../domain/collections/backoffice';
import { lookUpNotice } from '../../../domain/slips/api';
import { lookUpVehicleTax } from '../../../domain/taxes/api';
import { addDays } from '../../../domain/calendar/days';
import { paymentRequest } from '../paymentRequests';
import { byId, idOf, newNumber, sample, todayOf, type Scene } from './sample';

const bill = (scene: Scene) => ({
  body: {
    accountId: scene.customer.accountId,
    number: `00${newNumber()}`,
    creditor: 'Cartiera del Brenta',
    creditorTaxCode: '00000999995',
    description: 'Fattura 12',
    amountCents: 9000,
    dueDate: addDays(todayOf(scene), 10),
  },
});

const mandate = (scene: Scene) => ({
  body: {
    accountId: scene.customer.accountId,
    creditor: 'Acque Comuni',
    creditorId: 'IT76ZZZ0000004920160282',
    mandateRef: newNumber(),
    signedOn: todayOf(scene),
  },
});

const registered = (scene: Scene) =>
  scene.backoffice.call(backoffice.registerMandate, mandate(scene));

export const billSamples = [
  sample(lookUpNotice, async scene => {
    const { payload } = await paymentRequest(scene, scene.customer, 'cbill');
    return { body: { kind: 'cbill' as const, payload } };
  }),
  sample(lookUpVehicleTax, () => ({
    body: { vehicleType: 'car' as const, plate: 'FZ123ZF' },
  })),
  sample(backoffice.presentRibaBill, bill),
  ...byId(
    scene => scene.backoffice.call(backoffice.presentRibaBill, bill(scene)),
    backoffice.readRibaBill,
    api.refuseRibaBill,
  ),
  sample(backoffice.registerMandate, mandate),
  ...byId(registered, api.getMandate, api.revokeMandate),
  sample(backoffice.collectDirectDebit, async scene => ({
    params: idOf(await registered(scene)),
    body: {
      amountCents: 3100,
      description: 'Bolletta',
      bookingDate: todayOf(scene),
    },
  })),
];
