import { countrySpecs } from 'ibantools';
import { accept, refuse, type Parsed } from '../parsed';
import { mod97CheckDigits } from './checkDigits';
import { checkLetter } from './checkLetter';
import { pastedCode } from './pastedCode';

// EPC409-09 v8.0. ibantools knows every layout, but not the five newest members.
export const SEPA_COUNTRIES = (
  'AD AL AT BE BG CH CY CZ DE DK EE ES FI FR GB GI GR HR HU IE IS ' +
  'IT LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SK SM VA'
).split(' ');

const COUNTRIES_WITH_CIN = ['IT', 'SM'];

export type IbanFault =
  'required' | 'ibanFormat' | 'ibanLength' | 'ibanChecksum' | 'ibanOutsideSepa';

export function parseIban(typed: string): Parsed<string, IbanFault> {
  const iban = pastedCode(typed, /^(?:COD(?:ICE)?)?IBAN/);
  if (iban === '') return refuse('required');

  const country = iban.slice(0, 2);
  const layout = countrySpecs[country];
  if (!/^[A-Z]{2}\d{2}[A-Z\d]*$/.test(iban) || !layout?.bban_regexp) {
    return refuse('ibanFormat');
  }
  if (!SEPA_COUNTRIES.includes(country)) return refuse('ibanOutsideSepa');
  if (iban.length !== layout.chars) return refuse('ibanLength');

  const domestic = iban.slice(4);
  if (!new RegExp(layout.bban_regexp).test(domestic))
    return refuse('ibanFormat');
  const cinAgrees =
    !COUNTRIES_WITH_CIN.includes(country) ||
    domestic[0] === checkLetter(domestic.slice(1));
  return cinAgrees && iban.slice(2, 4) === mod97CheckDigits(country, domestic)
    ? accept(iban)
    : refuse('ibanChecksum');
}

export function italianIban(parts: {
  abi: string;
  cab: string;
  accountNumber: number;
}) {
  const body =
    parts.abi + parts.cab + String(parts.accountNumber).padStart(12, '0');
  const domestic = checkLetter(body) + body;
  return `IT${mod97CheckDigits('IT', domestic)}${domestic}`;
}
