import type { Language } from '../language';
import { centsToDecimal, formatFigure } from '../money/formatMoney';

/** A percentage with at most two decimals, such as "6.25". */
export type Rate = string;

/** 100% in basis points. */
export const WHOLE = 10_000n;

export function basisPoints(rate: Rate) {
  const [whole = '', decimals = ''] = rate.split('.');
  return BigInt(whole + decimals.padEnd(2, '0'));
}

export const rateOf = (points: number): Rate => centsToDecimal(points);

export const formatRate = (rate: Rate, language: Language) =>
  `${formatFigure(Number(basisPoints(rate)), language)}%`;

/** The nearest whole number to a fraction that is not negative; a half goes up. */
export const rounded = (numerator: bigint, denominator: bigint) =>
  Number((2n * numerator + denominator) / (2n * denominator));

/** A rate's part of an amount over `part` of a `period`, to the cent. */
export const applyRate = (cents: number, rate: Rate, part = 1, period = 1) =>
  rounded(
    BigInt(cents) * basisPoints(rate) * BigInt(part),
    WHOLE * BigInt(period),
  );
