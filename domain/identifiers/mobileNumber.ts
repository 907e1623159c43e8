import { accept, refuse, type Parsed } from '../parsed';
import { pastedCode } from './pastedCode';

export type MobileNumberFault =
  'required' | 'phoneFormat' | 'phoneLength' | 'phoneLandline' | 'phoneForeign';

const LABEL = /^(?:TEL(?:EFONO)?|CELL(?:ULARE)?|MOB(?:ILE)?)/;

/** Reads an Italian mobile number into E.164. */
export function parseMobileNumber(
  typed: string,
): Parsed<string, MobileNumberFault> {
  const number = pastedCode(typed, LABEL)
    .replace(/[()/]/g, '')
    .replace(/^00/, '+');
  if (number === '') return refuse('required');
  if (!/^\+?\d+$/.test(number)) return refuse('phoneFormat');
  if (/^\+(?!39)/.test(number)) return refuse('phoneForeign');

  // A national number can itself begin with 39, so only its length tells.
  const national = number.replace(/^\+39|^39(?=\d{9,10}$)/, '');
  if (national.startsWith('0')) return refuse('phoneLandline');
  if (!national.startsWith('3')) return refuse('phoneFormat');
  return /^3(?:[2-9]\d{7,8}|1\d{8})$/.test(national)
    ? accept(`+39${national}`)
    : refuse(national.startsWith('30') ? 'phoneFormat' : 'phoneLength');
}

/** "+393510004471" as people say it: "351 000 4471". */
export const formatMobileNumber = (e164: string) =>
  e164.replace(/^\+39(\d{3})(\d{3})(\d+)$/, '$1 $2 $3');
