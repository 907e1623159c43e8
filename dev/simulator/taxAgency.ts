import { addDays, addMonths, romeDay } from '../../domain/calendar/days';
import type { F24 } from '../../domain/taxes/f24';
import {
  totalDueCents,
  type Vehicle,
  type VehicleTaxDue,
} from '../../domain/taxes/vehicleTax';
import { takePaymentOrders } from './paymentOrders';
import {
  SAMPLE_VEHICLES,
  UNKNOWN_TRIBUTE,
  type RegisteredVehicle,
} from './sampleVehicles';
import { yearlyTaxCents } from './vehicleTariff';
import type { World } from './world';

/** Every plate owes this year's tax, unless `PUT /vehicles/:plate` says otherwise. */
export function playTaxAgency(world: World) {
  const register = new Map<string, RegisteredVehicle>(
    Object.values(SAMPLE_VEHICLES).map(vehicle => [vehicle.plate, vehicle]),
  );

  function taxDue({ vehicleType, plate }: Vehicle): VehicleTaxDue | null {
    const {
      unknown,
      paid,
      kw = 51,
      euroClass = 6,
      monthsLate = 0,
    } = register.get(plate) ?? {};
    if (unknown || paid) return null;
    const periodStart = addMonths(
      `${romeDay(world.clock.now()).slice(0, 7)}-01`,
      -monthsLate,
    );
    const taxCents = yearlyTaxCents(vehicleType, kw, euroClass);
    return {
      region: 'Regione Veneto',
      periodStart,
      periodEnd: addDays(addMonths(periodStart, 12), -1),
      dueDate: addDays(addMonths(periodStart, 1), -1),
      taxCents,
      penaltyCents: monthsLate && Math.round(taxCents / 32),
      interestCents: Math.round((taxCents * monthsLate) / 600),
    };
  }

  function collectVehicleTax(vehicle: Vehicle, amountCents: number) {
    const due = taxDue(vehicle);
    if (!due) return 'alreadyPaid';
    if (totalDueCents(due) !== amountCents) return 'amountChanged';
    register.set(vehicle.plate, { paid: true });
    return undefined;
  }

  const collectF24 = ({ rows }: F24) =>
    rows.some(row => row.code === UNKNOWN_TRIBUTE)
      ? 'unknownTribute'
      : undefined;

  world.controls.put('/vehicles/:plate', (request, response) => {
    register.set(request.params.plate, request.body as RegisteredVehicle);
    response.status(204).end();
  });

  world.gateways.tax.post('/vehicle-lookups', (request, response) => {
    const vehicle = request.body as Vehicle;
    response.json({
      registered: !register.get(vehicle.plate)?.unknown,
      due: taxDue(vehicle),
    });
  });

  takePaymentOrders(world, 'tax', ({ kind, payload, amountCents }) =>
    kind === 'f24'
      ? collectF24(payload as F24)
      : collectVehicleTax(payload as Vehicle, amountCents),
  );
}
