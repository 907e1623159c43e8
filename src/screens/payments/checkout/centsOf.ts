import { parseAmount } from '../../../../domain/money/parseAmount';

/** Zero for a text that is not an amount yet. */
export function centsOf(typed: string | undefined) {
  const amount = parseAmount(typed ?? '');
  return amount.ok ? amount.value : 0;
}
