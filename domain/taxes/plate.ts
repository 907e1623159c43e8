import { accept, refuse, type Parsed } from '../parsed';
import { compactCode } from '../text';

export const VEHICLE_TYPES = ['car', 'motorcycle', 'moped', 'trailer'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

// Never I, O, Q or U.
const LETTER = '[A-HJ-NPR-TV-Z]';

// The provinces whose codes opened a plate until the 1990s. Those plates are still valid.
const PROVINCE = `(?:${(
  'AG AL AN AO AP AQ AR AT AV BA BG BI BL BN BO BR BS BZ CA CB CE CH CL CN CO CR CS CT CZ EN ' +
  'FE FG FI FO FR GE GO GR IM IS KR LC LE LI LO LT LU MC ME MI MN MO MS MT NA NO NU OR PA PC ' +
  'PD PE PG PI PN PO PR PS PT PV PZ RA RC RE RG RI RM RN RO SA SI SO SP SR SS SV TA TE TN TO ' +
  'TP TR TS TV UD VA VB VC VE VI VR VT VV'
).replaceAll(' ', '|')})`;

const anyOf = (...shapes: string[]) => new RegExp(`^(?:${shapes.join('|')})$`);

const PLATE_SHAPES: Record<VehicleType, RegExp> = {
  car: anyOf(
    `${LETTER}{2}\\d{3}${LETTER}{2}`,
    `${PROVINCE}(?=.{1,6}$)(?=.*\\d)\\d*[A-Z]?\\d*`,
  ),
  motorcycle: anyOf(`${LETTER}{2}\\d{5}`, `${PROVINCE}\\d{1,6}`),
  moped: anyOf('[2-9B-DF-HJ-NPR-TV-Z]{6}'),
  trailer: anyOf(`X${LETTER}\\d{3}${LETTER}{2}`),
};

export function parsePlate(
  vehicleType: VehicleType,
  typed: string,
): Parsed<string, 'required' | 'plateFormat' | 'plateOfOtherVehicle'> {
  const plate = compactCode(typed).replace(/^ROMA/, 'RM');
  if (plate === '') return refuse('required');
  const fitting = VEHICLE_TYPES.filter(type => PLATE_SHAPES[type].test(plate));
  if (fitting.includes(vehicleType)) return accept(plate);
  // Any car plate with a character missing looks like a moped's.
  return fitting.some(type => type !== 'moped')
    ? refuse('plateOfOtherVehicle')
    : refuse('plateFormat');
}

/** Spaced as it is on the vehicle. */
export const printedPlate = (plate: string) =>
  plate
    .replace(/^(\D{2})(\d{3})(\D{2})$/, '$1 $2 $3')
    .replace(/^(\D{2})(\w{5,6})$/, '$1 $2');
