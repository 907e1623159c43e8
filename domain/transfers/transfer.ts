import { parsedBy } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { parseIban } from '../identifiers/iban';
import { accept, refuse } from '../parsed';
import { inPlainLetters } from '../text';
import { MAX_NAME_LENGTH, MAX_PURPOSE_LENGTH, toSepaText } from './sepaText';

/** Refuses a name that would reach the payee's bank as a row of full stops. */
function parsePayeeName(typed: string) {
  const name = toSepaText(typed);
  if (name === '') return refuse('required');
  const hasOtherLetters = /\p{L}/u.test(
    inPlainLetters(typed).replace(/[a-z]/gi, ''),
  );
  return hasOtherLetters || !/[a-z\d]/i.test(name)
    ? refuse('nameNotLatin')
    : accept(name);
}

export const payeeName = (maxLength: number) =>
  parsedBy(parsePayeeName).max(maxLength, 'payeeNameTooLong');

/** Lengths count after conversion, since "ß" is sent as "ss". */
export const transferPayloadSchema = object({
  payeeName: payeeName(MAX_NAME_LENGTH),
  iban: parsedBy(parseIban),
  purpose: string()
    .transform((value: unknown) =>
      typeof value === 'string' ? toSepaText(value) : value,
    )
    .max(MAX_PURPOSE_LENGTH, 'purposeTooLong')
    .default(''),
});
export type TransferPayload = InferType<typeof transferPayloadSchema>;

export interface TransferDetails {
  /** Null if the directory could not be reached. */
  bankName: string | null;
  /** The payee's account is at this bank. */
  internal: boolean;
  verifiedAt: string;
}
