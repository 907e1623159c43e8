import {
  cents,
  day,
  line,
  oneOf,
  parsedBy,
  positiveCents,
} from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { numericDay } from '../calendar/numericDay';
import type { Bilingual } from '../language';
import { formatMoney } from '../money/formatMoney';
import { CREDITOR_REASONS } from '../payments/creditorReasons';
import type { KindRules } from '../payments/kindRules';
import { presentFacts } from '../payments/presentFacts';
import {
  parsePlate,
  printedPlate,
  VEHICLE_TYPES,
  type VehicleType,
} from './plate';

export const VEHICLE_NAMES: Record<VehicleType, Bilingual> = {
  car: { it: 'Auto', en: 'Car' },
  motorcycle: { it: 'Moto', en: 'Motorcycle' },
  moped: { it: 'Ciclomotore', en: 'Moped' },
  trailer: { it: 'Rimorchio', en: 'Trailer' },
};

export const vehicleSchema = object({
  vehicleType: oneOf(VEHICLE_TYPES),
  plate: string()
    .required()
    .when('vehicleType', ([type]) =>
      parsedBy(typed => parsePlate(type, typed)),
    ),
});
export type Vehicle = InferType<typeof vehicleSchema>;

export const vehicleTaxDueSchema = object({
  region: line(70),
  periodStart: day(),
  periodEnd: day(),
  dueDate: day(),
  taxCents: positiveCents(),
  penaltyCents: cents().min(0),
  interestCents: cents().min(0),
});
export type VehicleTaxDue = InferType<typeof vehicleTaxDueSchema>;

export const totalDueCents = (due: VehicleTaxDue) =>
  due.taxCents + due.penaltyCents + due.interestCents;

const title = { it: 'Bollo auto', en: 'Vehicle tax' };

export const vehicleTax: KindRules<Vehicle, VehicleTaxDue> = {
  title,
  category: 'taxes',
  payloadSchema: vehicleSchema,
  summarise: ({ payload, details }, language) => ({
    payee: details.region,
    description: `${title[language]} ${payload.plate}`,
  }),
  facts({ payload, details }, language) {
    const unlessZero = (amount: number) =>
      amount ? formatMoney(amount, language) : null;
    const isLate = totalDueCents(details) > details.taxCents;
    return presentFacts(language, [
      ['Veicolo', 'Vehicle', VEHICLE_NAMES[payload.vehicleType][language]],
      ['Targa', 'Plate', printedPlate(payload.plate)],
      [
        'Periodo',
        'Period',
        `${numericDay(details.periodStart)} – ${numericDay(details.periodEnd)}`,
      ],
      ['Tassa', 'Tax', isLate ? unlessZero(details.taxCents) : null],
      ['Sanzione', 'Penalty', unlessZero(details.penaltyCents)],
      ['Interessi', 'Interest', unlessZero(details.interestCents)],
    ]);
  },
  repeatable: vehicle => vehicle,
  reasons: CREDITOR_REASONS,
};
