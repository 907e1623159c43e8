import * as api from '../../../domain/collections/api';
import * as backoffice from '../../../domain/collections/backoffice';
import { lookUpNotice } from '../../../domain/slips/api';
import { lookUpVehicleTax } from '../../../domain/taxes/api';
import { newBill, newMandate, presentBill, signMandate } from '../bills';
import { paymentRequest } from '../paymentRequests';
import { byId, idOf, sample, todayOf, type Scene } from './sample';

const registered = (scene: Scene) => signMandate(scene, scene.customer);

export const billSamples = [
  sample(lookUpNotice, async scene => {
    const { payload } = await paymentRequest(scene, scene.customer, 'cbill');
    return { body: { kind: 'cbill' as const, payload } };
  }),
  sample(lookUpVehicleTax, () => ({
    body: { vehicleType: 'car' as const, plate: 'FZ123ZF' },
  })),
  sample(backoffice.presentRibaBill, ({ clock, customer }) => ({
    body: newBill(clock, customer.accountId),
  })),
  ...byId(
    scene => presentBill(scene, scene.customer),
    backoffice.readRibaBill,
    api.refuseRibaBill,
  ),
  sample(backoffice.registerMandate, ({ customer }) => ({
    body: newMandate(customer.accountId),
  })),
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
