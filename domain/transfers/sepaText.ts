import { inPlainLetters, tidyText } from '../text';

export const MAX_NAME_LENGTH = 70;
export const MAX_PURPOSE_LENGTH = 140;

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

/** A text as a SEPA message can carry it. What has no equivalent becomes a full stop. */
export const toSepaText = (text: string) =>
  tidyText(inPlainLetters(text.replace(/\ufe0f/g, ''))).replace(
    OUTSIDE_SEPA,
    sign => SIGNS.find(([signs]) => signs.includes(sign))?.[1] ?? '.',
  );

/** A bank's records hold longer names than a transfer carries. */
export const toSepaName = (name: string) =>
  toSepaText(name).slice(0, MAX_NAME_LENGTH).trimEnd();
