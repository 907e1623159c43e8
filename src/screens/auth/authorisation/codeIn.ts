import { CODE_LENGTH } from '../../../../domain/auth/rules';

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** The code in what was typed or pasted: bare, spaced, or inside its whole SMS. */
export const codeIn = (text: string) =>
  WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
