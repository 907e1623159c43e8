import { compactCode } from '../text';

const AROUND_A_CODE = /^[:("'“‘«]{1,3}|[)"'”’»,;]{1,3}$/g;

/** A code without the label and the punctuation that were copied along with it. */
export const pastedCode = (text: string, label: RegExp) =>
  compactCode(text)
    .replace(AROUND_A_CODE, '')
    .replace(label, '')
    .replace(AROUND_A_CODE, '');
