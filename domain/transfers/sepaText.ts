import { tidyText, withoutAccents } from '../text';

export const MAX_NAME_LENGTH = 70;
export const MAX_PURPOSE_LENGTH = 140;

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

const SIGNS: [signs: string, replacement: string][] = [
  ['&', '+'],
  ['€', 'E'],
  ['_‐‒–—−', '-'],
  ['"“”„«»', "'"],
  ['[{', '('],
  [']}', ')'],
  ['\\|⁄', '/'],
  [';', ','],
];

const OUTSIDE_SEPA = /[^a-zA-Z0-9/?:().,'+ -]/gu;

function plainLetter(letter: string) {
  const small = letter.toLowerCase();
  const plain = LETTERS[small];
  if (!plain) return letter;
  return small === letter ? plain : plain.toUpperCase();
}

/** Latin letters as a to z. Other alphabets and all signs stay as they are. */
export const inPlainLetters = (text: string) =>
  withoutAccents(text).replace(OUTSIDE_SEPA, plainLetter);

/** A text as a SEPA message can carry it. What has no equivalent becomes a full stop. */
export const toSepaText = (text: string) =>
  tidyText(inPlainLetters(text.replace(/\ufe0f/g, ''))).replace(
    OUTSIDE_SEPA,
    sign => SIGNS.find(([signs]) => signs.includes(sign))?.[1] ?? '.',
  );

/** A bank's records hold longer names than a transfer carries. */
export const toSepaName = (name: string) =>
  toSepaText(name).slice(0, MAX_NAME_LENGTH).trimEnd();
