import * as api from '../../../domain/collections/api';
import { lookUpNotice } from '../../../domain/slips/api';
import { lookUpVehicleTax } from '../../../domain/taxes/api';
import { SAMPLE_NOTICES } from '../../simulator/sampleNotices';
import { SAMPLE_VEHICLES } from '../../simulator/sampleVehicles';
import { firstOf, type Recorder } from './recorder';

export async function bills({ record }: Recorder) {
  const { cbillCode, code } = SAMPLE_NOTICES.wasteTax;
  await record(lookUpNotice, {
    body: { kind: 'cbill', payload: { creditorCode: cbillCode, code } },
  });
  await record(lookUpVehicleTax, {
    body: { vehicleType: 'car', plate: SAMPLE_VEHICLES.due.plate },
  });
  await record(api.listUpcomingPayments);

  const ribaBills = await record(api.listRibaBills);
  const due = firstOf(ribaBills.items.filter(bill => bill.status === 'due'));
  await record(api.refuseRibaBill, { params: { id: due.id } });

  const { items: mandates } = await record(api.listMandates);
  for (const { id } of mandates)
    await record(api.getMandate, { params: { id } });
  await record(api.revokeMandate, { params: { id: firstOf(mandates).id } });
}
