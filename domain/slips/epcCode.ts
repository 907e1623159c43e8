import { parseCreditorReference } from '../identifiers/creditorReference';
import { parseIban } from '../identifiers/iban';
import { parseAmount } from '../money/parseAmount';
import { accept, refuse } from '../parsed';
import { utf8Length } from '../utf8Length';

export interface EpcCode {
  type: 'epc';
  name: string;
  iban: string;
  amountCents: number | null;
  reference: string | null;
  text: string | null;
}

export const MAX_EPC_BYTES = 331;
const UTF_8 = '1';

const LINE_SHAPES = [
  /^BCD$/,
  /^00[12]$/, // version
  /^[1-8]$/, // character set
  /^SCT$/,
  /^(?:[A-Z\d]{8}|[A-Z\d]{11})?$/i, // BIC
  /^.{1,70}$/u, // payee
  /^.+$/, // IBAN
  /^(?:EUR\d{1,9}(?:\.\d{1,2})?)?$/,
  /^.{0,4}$/u, // purpose code
  /^.{0,35}$/u, // structured reference
  /^.{0,140}$/u, // text
  /^.{0,70}$/u, // note to the payer
];

/** A reference may follow a national scheme; only an RF one has check digits that we know. */
const parseReference = (line: string) =>
  /^RF\d\d/.test(line) ? parseCreditorReference(line) : accept(line || null);

/** Reads a request for a SEPA transfer, laid out by EPC069-12. */
export function readEpcCode(code: string): EpcCode | undefined {
  if (code.length > MAX_EPC_BYTES) return undefined;
  const lines = code.split('\n').map(line => line.trim());
  const [, version, characterSet, , bic, name = '', ...rest] = lines;
  const [ibanLine = '', amountLine, , referenceLine = '', text] = rest;

  const isWellFormed =
    lines.length <= LINE_SHAPES.length &&
    LINE_SHAPES.every((shape, index) => shape.test(lines[index] ?? '')) &&
    (version !== '001' || bic !== '') &&
    (characterSet !== UTF_8 || utf8Length(code) <= MAX_EPC_BYTES);
  if (!isWellFormed) return undefined;

  const iban = parseIban(ibanLine);
  const amount = amountLine ? parseAmount(amountLine) : accept(null);
  const reference =
    referenceLine && text ? refuse('invalid') : parseReference(referenceLine);
  if (!iban.ok || !amount.ok || !reference.ok) return undefined;
  return {
    type: 'epc',
    name,
    iban: iban.value,
    amountCents: amount.value,
    reference: reference.value,
    text: text || null,
  };
}
