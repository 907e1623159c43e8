import Big from 'big.js';
import { cents, day, id, oneOf } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { apportion } from '../money/apportion';
import { price, PRICE_PLACES, quantity, toCents } from './decimal';
import {
  INSTRUMENT_TYPES,
  isBond,
  isin,
  type InstrumentType,
} from './instrument';

export const positionSchema = object({
  id: id(),
  customerId: id(),
  isin: isin(),
  instrumentType: oneOf(INSTRUMENT_TYPES),
  name: string().required(),
  quantity: quantity(),
  /** The quantity less what open sales hold. */
  sellableQuantity: string().required(),
  avgPrice: price(),
  lastPrice: price(),
  priceDate: day(),
  valueCents: cents(),
  costCents: cents(),
});
export type Position = InferType<typeof positionSchema>;

export interface Lot {
  quantity: string;
  price: string;
}

/** A bond's value is clean: it leaves the accrued interest out. */
export const valueCentsOf = (type: InstrumentType, lot: Lot) =>
  toCents(
    Big(lot.quantity)
      .times(lot.price)
      .div(isBond(type) ? 100 : 1),
  );

export const averagePrice = (held: Lot, added: Lot) =>
  Big(held.quantity)
    .times(held.price)
    .plus(Big(added.quantity).times(added.price))
    .div(Big(held.quantity).plus(added.quantity))
    .round(PRICE_PLACES)
    .toFixed();

/** To two places, for display. */
export const changePercent = (from: Big.BigSource, to: Big.BigSource) =>
  Big(from).eq(0)
    ? 0
    : Big(to).minus(from).times(100).div(from).round(2).toNumber();

export type Valued = Pick<Position, 'valueCents' | 'costCents'>;

export const gainOf = ({ valueCents, costCents }: Valued) => ({
  cents: valueCents - costCents,
  percent: changePercent(costCents, valueCents),
});

export const totalOf = (positions: Valued[]): Valued => ({
  valueCents: positions.reduce((sum, { valueCents }) => sum + valueCents, 0),
  costCents: positions.reduce((sum, { costCents }) => sum + costCents, 0),
});

/** The asset classes held, largest first, with whole percentages that add up to 100. */
export function allocationOf(
  positions: (Valued & Pick<Position, 'instrumentType'>)[],
) {
  const classes = INSTRUMENT_TYPES.map(type => ({
    type,
    ...totalOf(
      positions.filter(({ instrumentType }) => instrumentType === type),
    ),
  }))
    .filter(({ valueCents }) => valueCents > 0)
    .sort((a, b) => b.valueCents - a.valueCents);
  return apportion(100, classes, ({ valueCents }) => valueCents).map(
    ({ item, share }) => ({
      type: item.type,
      percent: share,
    }),
  );
}
