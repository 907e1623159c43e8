import Big from 'big.js';
import { string } from '../api/yup';

export const PRICE_PLACES = 6;
export const QUANTITY_PLACES = 3;
export const QUANTITY_DIGITS = 8;

/** An exact decimal as text, "1204.31". Strict, because a JSON number would be a float. */
export const decimal = (wholeDigits: number, places: number) =>
  string()
    .strict()
    .required()
    .matches(new RegExp(`^\\d{1,${wholeDigits}}(\\.\\d{1,${places}})?$`));

const positiveDecimal = (wholeDigits: number, places: number) =>
  decimal(wholeDigits, places).test({
    name: 'positive',
    message: 'tooSmall',
    skipAbsent: true,
    test: text => /[1-9]/.test(text),
  });

export const price = () => positiveDecimal(5, PRICE_PLACES);

export const quantity = () => positiveDecimal(QUANTITY_DIGITS, QUANTITY_PLACES);

/** To the nearest cent, halves going up. */
export const toCents = (euros: Big) =>
  euros.times(100).round(0, Big.roundHalfUp).toNumber();
