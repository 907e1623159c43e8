import Big from 'big.js';
import { useContext } from 'react';
import {
  isBond,
  type InstrumentType,
} from '../../../domain/investments/instrument';
import { gainOf, type Valued } from '../../../domain/investments/position';
import { describeQuantity } from '../../../domain/investments/quantity';
import { useFormat } from '../../helper/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { AmountsHiddenContext } from '../components/contexts';

/** Red is kept for errors, so a loss is plain text with its minus sign. */
export const gainTone = (gain: number) => (gain > 0 ? 'positive' : 'text');

export function useInvestmentFormat() {
  const format = useFormat();
  const language = useLanguage();
  const hidden = useContext(AmountsHiddenContext);

  const change = (percent: number) => format.percent(percent, { signed: true });
  const quantity = (type: InstrumentType, units: string) =>
    describeQuantity(type, units, language);

  return {
    ...format,
    change,
    quantity,
    /** A quantity gives its value away, so the eye hides it too. */
    privateQuantity: (type: InstrumentType, units: string) =>
      hidden ? '••••' : quantity(type, units),

    price(type: InstrumentType, price: string) {
      const spareZeros = type === 'fund' ? /0$/ : /0{1,2}$/;
      const figure = format.decimal(
        Big(price).toFixed(4).replace(spareZeros, ''),
      );
      if (isBond(type)) return `${figure}%`;
      return language === 'it' ? `${figure}\u00a0€` : `€${figure}`;
    },

    gain(valued: Valued) {
      const { cents, percent } = gainOf(valued);
      return `${format.privateMoney(cents, { signed: true })} (${change(percent)})`;
    },
  };
}
