import Big from 'big.js';
import type { Bilingual, Language } from '../language';
import { formatDecimal } from '../money/formatMoney';
import { AMBIGUOUS, splitDigits } from '../money/parseAmount';
import { accept, refuse } from '../parsed';
import { tidyText } from '../text';
import { QUANTITY_DIGITS, QUANTITY_PLACES } from './decimal';
import { isBond, type InstrumentType } from './instrument';

const BOND_LOT = { size: '1000', fault: 'quantityNotInLots' } as const;

/** The smallest quantity that can be traded; every order is a multiple of it. */
const STEPS = {
  fund: { size: '0.001', fault: 'quantityDecimals' },
  bankShare: { size: '1', fault: 'quantityNotWhole' },
  govBond: BOND_LOT,
  bankBond: BOND_LOT,
} as const;

export function findQuantityFault(type: InstrumentType, quantity: string) {
  const units = Big(quantity);
  if (units.eq(0)) return 'quantityNotPositive';
  if (units.gte(10 ** QUANTITY_DIGITS)) return 'quantityTooLarge';
  return units.mod(STEPS[type].size).eq(0) ? undefined : STEPS[type].fault;
}

/** A fund's units have three decimals, so "1,500" is read only in the language's own notation. */
export function parseQuantity(
  typed: string,
  type: InstrumentType,
  language: Language,
) {
  const text = tidyText(
    typed.normalize('NFKC').replace(isBond(type) ? /€|euro?/i : '', ''),
  );
  if (text === '') return refuse('required');
  if (/^[-−–]/.test(text)) return refuse('quantityNotPositive');

  const readsBothWays = AMBIGUOUS.test(text);
  const isOwnDecimal = text.includes(language === 'it' ? ',' : '.');
  if (readsBothWays && type === (isOwnDecimal ? 'bankShare' : 'fund'))
    return refuse('quantityAmbiguous');

  const digits = splitDigits(
    readsBothWays && type !== 'fund' ? text.replace(/\D/, '') : text,
  );
  if (!digits || !/\d/.test(text)) return refuse('quantityFormat');

  const quantity = Big(`0${digits.euros}.${digits.decimals}0`).toFixed();
  const fault = findQuantityFault(type, quantity);
  return fault ? refuse(fault) : accept(quantity);
}

export const formatQuantity = (
  type: InstrumentType,
  quantity: string,
  language: Language,
) =>
  formatDecimal(
    Big(quantity).toFixed(type === 'fund' ? QUANTITY_PLACES : 0),
    language,
  );

/** "1.204,310 quote", "40 azioni", "5.000 € nominali". */
export function describeQuantity(
  type: InstrumentType,
  quantity: string,
  language: Language,
) {
  const figure = formatQuantity(type, quantity, language);
  const say = (words: Bilingual) => words[language];
  if (isBond(type))
    return say({ it: `${figure}\u00a0€ nominali`, en: `€${figure} nominal` });
  if (type === 'fund')
    return say({ it: `${figure} quote`, en: `${figure} units` });
  return figure === '1'
    ? say({ it: '1 azione', en: '1 share' })
    : say({ it: `${figure} azioni`, en: `${figure} shares` });
}
