import { accept, refuse, type Parsed } from '../parsed';
import { compactCode } from '../text';
import { lettersAsNumbers, passesLuhn } from './checkDigits';

export function parseIsin(typed: string): Parsed<string, 'isinInvalid'> {
  const isin = compactCode(typed);
  return /^[A-Z]{2}[A-Z\d]{9}\d$/.test(isin) &&
    passesLuhn(lettersAsNumbers(isin))
    ? accept(isin)
    : refuse('isinInvalid');
}
