const INVISIBLE_MARKS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// eslint-disable-next-line no-control-regex
const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const APOSTROPHES = /[‘’‛ʼ`´]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** One tidy line, without the marks that pasting brings along. */
export const tidyText = (text: string) =>
  text.replace(INVISIBLE_MARKS, '').replace(SPACES_AND_CONTROLS, ' ').trim();

export const withoutAccents = (text: string) =>
  text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '');

/** The form in which texts are searched: case, accents and apostrophes do not count. */
export const foldText = (text: string) =>
  tidyText(withoutAccents(text)).toLowerCase();

/** A code as printed or pasted, in capitals and without its separators. */
export const compactCode = (text: string) =>
  tidyText(text.normalize('NFKC'))
    .replace(/[ .\-\u2010-\u2015]/g, '')
    .toUpperCase();

export const inGroupsOfFour = (code: string) =>
  code.replace(/.{4}(?=.)/g, '$& ');
