const INVISIBLE_MARKS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// eslint-disable-next-line no-control-regex
const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const APOSTROPHES = /[‘’‛ʼ`´]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Letters that Unicode does not take apart into a base and an accent.
const LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
};

/** One tidy line, without the marks that pasting brings along. */
export const tidyText = (text: string) =>
  text.replace(INVISIBLE_MARKS, '').replace(SPACES_AND_CONTROLS, ' ').trim();

function plainLetter(letter: string) {
  const small = letter.toLowerCase();
  const plain = LETTERS[small];
  if (!plain) return letter;
  return small === letter ? plain : plain.toUpperCase();
}

/** Latin letters as a to z, and one kind of apostrophe. Other alphabets stay. */
export const inPlainLetters = (text: string) =>
  text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[^ -~]/g, plainLetter);

/** The form in which texts are searched: case, accents and apostrophes do not count. */
export const foldText = (text: string) =>
  tidyText(inPlainLetters(text)).toLowerCase();

/** A code as printed or pasted, in capitals and without its separators. */
export const compactCode = (text: string) =>
  tidyText(text.normalize('NFKC'))
    .replace(/[ .\-\u2010-\u2015\u2212]/g, '')
    .toUpperCase();

export const inGroupsOfFour = (code: string) =>
  code.replace(/.{4}(?=.)/g, '$& ');
