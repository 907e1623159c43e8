import type { VehicleType } from '../../domain/taxes/plate';

const CENTS_PER_KW_BY_EURO_CLASS = [300, 290, 280, 270];
const CLEANEST_CENTS_PER_KW = 258;
const FLAT_CENTS = { motorcycle: 4_991, moped: 1_911, trailer: 2_500 };

/** The national yearly tariff for a car, where each kW past the hundredth costs half as much again. */
export function yearlyTaxCents(
  vehicleType: VehicleType,
  kw: number,
  euroClass: number,
) {
  if (vehicleType !== 'car') return FLAT_CENTS[vehicleType];
  const rate = CENTS_PER_KW_BY_EURO_CLASS[euroClass] ?? CLEANEST_CENTS_PER_KW;
  const wholeKw = Math.floor(kw);
  return rate * wholeKw + (rate / 2) * Math.max(0, wholeKw - 100);
}
