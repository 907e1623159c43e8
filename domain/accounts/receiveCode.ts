import { centsToDecimal } from '../money/formatMoney';
import { tidyText } from '../text';

export const MAX_RECEIVE_PURPOSE_LENGTH = 140;
const MAX_NAME_LENGTH = 70;
const MAX_CODE_BYTES = 331;

interface Request {
  name: string;
  iban: string;
  amountCents?: number;
  purpose?: string;
}

function utf8Length(character: string) {
  const code = character.codePointAt(0) ?? 0;
  return 1 + [0x80, 0x800, 0x10000].filter(limit => code >= limit).length;
}

/** The text of an EPC069-12 QR code, or null if the purpose makes it too long. */
export function receiveCode({
  name,
  iban,
  amountCents,
  purpose = '',
}: Request) {
  const remittance = tidyText(purpose);
  const text = [
    'BCD',
    '002',
    '1', // UTF-8
    'SCT',
    '', // BIC, which version 002 does without
    [...tidyText(name)].slice(0, MAX_NAME_LENGTH).join(''),
    iban,
    amountCents ? `EUR${centsToDecimal(amountCents)}` : '',
    '', // purpose code
    '', // structured reference
    remittance,
  ]
    .join('\n')
    .trimEnd();

  const bytes = [...text].reduce((sum, each) => sum + utf8Length(each), 0);
  const fits =
    bytes <= MAX_CODE_BYTES && remittance.length <= MAX_RECEIVE_PURPOSE_LENGTH;
  return fits ? text : null;
}
