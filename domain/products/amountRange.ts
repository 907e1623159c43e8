import { parseAmount } from '../money/parseAmount';
import type { Misfit } from './productRules';

export interface AmountRange {
  minCents: number;
  maxCents: number;
}

export const nearestWithin = (wanted: number, min: number, max: number) =>
  Math.min(Math.max(wanted, min), max);

export function rangeMisfit(
  amountCents: number,
  { minCents, maxCents }: AmountRange,
): Misfit | undefined {
  const field = 'amountCents';
  if (amountCents < minCents)
    return { field, code: 'amountBelowOffer', limitCents: minCents };
  if (amountCents > maxCents)
    return { field, code: 'amountAboveOffer', limitCents: maxCents };
  return undefined;
}

/** Takes "10.000" for ten thousand where the offer starts above ten, as nothing else can be meant. */
export function parseOfferedAmount(typed: string, { minCents }: AmountRange) {
  const parsed = parseAmount(typed);
  if (parsed.ok || parsed.reason !== 'amountAmbiguous') return parsed;
  const thousands = parseAmount(typed.replace(/[.,]/, ''));
  return thousands.ok && thousands.value < minCents * 1000 ? thousands : parsed;
}
