import { checkedBy } from '../../../domain/api/schemas';
import { parseAmount } from '../../../domain/money/parseAmount';

/** The rule of an amount field that may be left empty. */
export const optionalAmount = () =>
  checkedBy(parseAmount).trim().notRequired().nonNullable().defined();

export function centsOf(typed: string) {
  const parsed = parseAmount(typed);
  return parsed.ok ? parsed.value : undefined;
}
