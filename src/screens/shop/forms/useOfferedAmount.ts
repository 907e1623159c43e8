import { checkedBy } from '../../../../domain/api/schemas';
import { refuse } from '../../../../domain/parsed';
import {
  parseOfferedAmount,
  rangeMisfit,
  type AmountRange,
} from '../../../../domain/products/amountRange';
import { useErrorText } from '../../../helper/useErrorText';

/** Reads a typed amount against an offer's range, with an error that quotes the limit. */
export function useOfferedAmount(range: AmountRange) {
  const errorText = useErrorText();
  const parse = (typed: string) => {
    const parsed = parseOfferedAmount(typed, range);
    const misfit = parsed.ok && rangeMisfit(parsed.value, range);
    return misfit ? refuse(errorText(misfit)) : parsed;
  };
  return {
    schema: checkedBy(parse),
    centsOf(typed: string) {
      const parsed = parse(typed);
      return parsed.ok ? parsed.value : 0;
    },
  };
}
