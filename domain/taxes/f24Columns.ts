import { codeParser } from '../identifiers/codeParser';
import { accept, refuse } from '../parsed';
import { compactCode, tidyText } from '../text';
import { regionName } from './regions';

export const parseTributeCode = codeParser(/^[A-Z\d]{4}$/, 'f24Code');
export const parseYear = codeParser(/^(?:19|20)\d\d$/, 'f24Year');
export const parseProperties = codeParser(/^\d{1,3}$/, 'f24Properties');

/** A cadastral code or, for the chamber of commerce's fee, a province. */
export const parseLocalBody = codeParser(
  /^[A-Z](?:\d{3}|[A-Z])$/,
  'f24Municipality',
);

export const parseInpsOffice = codeParser(/^\d{3,4}$/, 'f24InpsOffice');
export const parseContributionCode = codeParser(
  /^[A-Z\d]{2,4}$/,
  'f24ContributionCode',
);
export const parseRegistration = codeParser(
  /^[A-Z\d]{1,17}$/,
  'f24Registration',
);

export function parseRegion(typed: string) {
  const code = compactCode(typed).padStart(2, '0');
  return regionName(code) ? accept(code) : refuse('f24Region');
}

/** Writes "1/6" as the form does, "0106", and "3-2027" as "032027". */
function joinNumbers(typed: string) {
  const [, first, second] =
    /^(\d{1,2}) ?[ /.-] ?(\d{1,2}|\d{4})$/.exec(tidyText(typed)) ?? [];
  return first && second
    ? first.padStart(2, '0') + second.padStart(2, '0')
    : compactCode(typed);
}

/** This instalment and how many there are, or two zeros and a month. */
export function parseInstalment(typed: string) {
  const code = joinNumbers(typed);
  const [first, second] = [Number(code.slice(0, 2)), Number(code.slice(2))];
  const isMonth = first === 0 && second >= 1 && second <= 12;
  const isInstalment = first >= 1 && first <= second;
  return /^\d{4}$/.test(code) && (isMonth || isInstalment)
    ? accept(code)
    : refuse('f24Instalment');
}

/** A month as INPS writes it, MMYYYY. */
export function parseMonth(typed: string) {
  const month = joinNumbers(typed);
  return /^(?:0[1-9]|1[0-2])(?:19|20)\d\d$/.test(month)
    ? accept(month)
    : refuse('f24Month');
}

const yearFirst = (month: string) => month.slice(2) + month.slice(0, 2);

export function parseLastMonth(typed: string, firstMonth: string) {
  const [first, last] = [parseMonth(firstMonth), parseMonth(typed)];
  return first.ok && last.ok && yearFirst(last.value) < yearFirst(first.value)
    ? refuse('f24PeriodOrder')
    : last;
}

export const printedMonth = (month: string) =>
  `${month.slice(0, 2)}/${month.slice(2)}`;
