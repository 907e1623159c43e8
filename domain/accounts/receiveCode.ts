import { centsToDecimal } from '../money/formatMoney';
import { MAX_EPC_BYTES } from '../slips/epcCode';
import { tidyText } from '../text';
import { MAX_NAME_LENGTH } from '../transfers/sepaText';
import { utf8Length } from '../utf8Length';

export const MAX_RECEIVE_PURPOSE_LENGTH = 140;

interface Request {
  name: string;
  iban: string;
  amountCents?: number;
  purpose?: string;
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

  const fits =
    utf8Length(text) <= MAX_EPC_BYTES &&
    remittance.length <= MAX_RECEIVE_PURPOSE_LENGTH;
  return fits ? text : null;
}
