import { accept, refuse, type Parsed } from '../parsed';
import { compactCode } from '../text';
import { mod97CheckDigits } from './checkDigits';

/** Reads an ISO 11649 creditor reference, such as "RF18 5390 0754 7034". */
export function parseCreditorReference(
  typed: string,
): Parsed<string, 'invalid'> {
  const reference = compactCode(typed);
  return /^RF\d{2}[A-Z\d]{1,21}$/.test(reference) &&
    reference.slice(2, 4) === mod97CheckDigits('RF', reference.slice(4))
    ? accept(reference)
    : refuse('invalid');
}
