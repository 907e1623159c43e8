import {
  totalDueCents,
  type Vehicle,
  type VehicleTaxDue,
} from '../../domain/taxes/vehicleTax';
import { spendQuota } from '../auth/quota';
import { paidThrough } from '../gateways/paymentOrder';
import { askAboutVehicle } from '../gateways/tax';
import { Problem } from '../http/Problem';
import { isClaimed } from '../payments/operations';
import type { PaymentHandler } from '../payments/paymentHandler';
import type { Services } from '../services';

const LOOKUPS = { name: 'vehicleLookups', perMinute: 20 };

const claimOn = ({ vehicleType, plate }: Vehicle, due: VehicleTaxDue) =>
  `vehicle:${vehicleType}:${plate}:${due.periodStart}`;

export async function findTaxDue(
  services: Services,
  customerId: string,
  vehicle: Vehicle,
) {
  await spendQuota(services, customerId, LOOKUPS);
  const { registered, due } = await askAboutVehicle(
    services.gateways.tax,
    vehicle,
  );
  if (!registered) throw new Problem('plateUnknown');
  if (!due || (await isClaimed(services.db, claimOn(vehicle, due))))
    throw new Problem('nothingDue');
  return due;
}

export const vehicleTax: PaymentHandler<Vehicle, VehicleTaxDue> = {
  ...paidThrough('tax'),
  async prepare({ customerId, payload }, services) {
    const due = await findTaxDue(services, customerId, payload);
    return {
      details: due,
      amountCents: totalDueCents(due),
      claim: claimOn(payload, due),
    };
  },
};
