import Big from 'big.js';
import type { Language } from '../language';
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

export function formatQuantity(quantity: string, language: Language) {
  const units = Big(quantity);
  return formatDecimal(
    units.toFixed(units.mod(1).eq(0) ? 0 : QUANTITY_PLACES),
    language,
  );
}

const UNIT_NAMES = {
  fund: {
    one: { it: 'quota', en: 'unit' },
    many: { it: 'quote', en: 'units' },
  },
  bankShare: {
    one: { it: 'azione', en: 'share' },
    many: { it: 'azioni', en: 'shares' },
  },
};

/** "1.204,310 quote", "40 azioni", "5.000 € nominali". */
export function describeQuantity(
  type: InstrumentType,
  quantity: string,
  language: Language,
) {
  const figure = formatQuantity(quantity, language);
  return isBond(type)
    ? { it: `${figure}\u00a0€ nominali`, en: `€${figure} nominal` }[language]
    : `${figure} ${UNIT_NAMES[type][figure === '1' ? 'one' : 'many'][language]}`;
}
