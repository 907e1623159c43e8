import Big from 'big.js';
import type { ErrorCode } from '../api/errorCodes';
import type { ProblemFacts } from '../api/problem';
import { MINUTE_MS, type Day } from '../calendar/days';
import { addWorkingDays, workingDayFrom } from '../calendar/workingDays';
import { accruedInterestCents } from './coupons';
import { PRICE_PLACES } from './decimal';
import type { Instrument, InstrumentType } from './instrument';
import type { Order } from './order';
import { valueCentsOf } from './position';

/** How far above the last price a purchase may fill. */
export const MARGIN_PERCENT = 2;
export const MIN_PURCHASE_CENTS = 1000;
export const MAX_ORDER_CENTS = 100_000_000;
const SETTLEMENT_WORKING_DAYS = 2;
const ESTIMATE_LIFETIME_MS = 15 * MINUTE_MS;

const FEES: Record<
  InstrumentType,
  { rate: string; minCents: number; maxCents: number }
> = {
  fund: { rate: '0', minCents: 150, maxCents: 150 },
  govBond: { rate: '0.002', minCents: 300, maxCents: 2500 },
  bankBond: { rate: '0.001', minCents: 200, maxCents: 1500 },
  bankShare: { rate: '0', minCents: 0, maxCents: 0 },
};

/** Never more than the value, so that selling a last crumb costs nothing. */
function feeCentsOf(type: InstrumentType, valueCents: number) {
  const { rate, minCents, maxCents } = FEES[type];
  const proportional = Big(valueCents).times(rate).round().toNumber();
  return Math.min(Math.max(proportional, minCents), maxCents, valueCents);
}

type Trade = Pick<
  Order,
  'instrumentType' | 'side' | 'quantity' | 'accruedCents'
>;

/** `totalCents` is what leaves the account for a purchase, or reaches it from a sale. */
export function amountsAt(trade: Trade, price: string) {
  const { instrumentType, side, quantity, accruedCents } = trade;
  const valueCents = valueCentsOf(instrumentType, { quantity, price });
  const feeCents = feeCentsOf(instrumentType, valueCents);
  const totalCents =
    valueCents + accruedCents + (side === 'buy' ? feeCents : -feeCents);
  return { price, valueCents, accruedCents, feeCents, totalCents };
}

export const settlementDateFor = (today: Day) =>
  addWorkingDays(workingDayFrom(today), SETTLEMENT_WORKING_DAYS);

export const isTraded = (
  { tradable, bond }: Pick<Instrument, 'tradable' | 'bond'>,
  today: Day,
) => tradable && (!bond || settlementDateFor(today) < bond.maturityDate);

export function estimateOrder(
  {
    instrumentType,
    lastPrice,
    bond,
  }: Pick<Instrument, 'instrumentType' | 'lastPrice' | 'bond'>,
  { side, quantity }: Pick<Order, 'side' | 'quantity'>,
  today: Day,
) {
  const settlementDate = settlementDateFor(today);
  const accruedCents = bond
    ? accruedInterestCents(bond, quantity, settlementDate)
    : 0;
  const trade = { instrumentType, side, quantity, accruedCents };
  const limitPrice =
    side === 'buy'
      ? Big(lastPrice)
          .times(100 + MARGIN_PERCENT)
          .div(100)
          .round(PRICE_PLACES, Big.roundDown)
          .toFixed()
      : null;
  return {
    ...trade,
    ...amountsAt(trade, lastPrice),
    settlementDate,
    limitPrice,
    maxCents: limitPrice ? amountsAt(trade, limitPrice).totalCents : null,
  };
}
export type Estimate = ReturnType<typeof estimateOrder>;

export const isEstimateStale = ({ createdAt }: Order, now: Date) =>
  Date.parse(createdAt) + ESTIMATE_LIFETIME_MS <= now.getTime();

/** The form and the server ask the same question; the hold has the last word. */
export function findOrderFault(
  { quantity, valueCents, maxCents }: Estimate,
  means: { spendableCents: number; sellableQuantity: string },
): ({ code: ErrorCode } & ProblemFacts) | undefined {
  const selling = maxCents === null;
  if (selling && Big(quantity).gt(means.sellableQuantity))
    return { code: 'insufficientUnits' };
  if (valueCents > MAX_ORDER_CENTS)
    return { code: 'orderTooLarge', limitCents: MAX_ORDER_CENTS };
  if (selling) return undefined;
  if (valueCents < MIN_PURCHASE_CENTS)
    return { code: 'orderTooSmall', limitCents: MIN_PURCHASE_CENTS };
  return maxCents > means.spendableCents
    ? {
        code: 'orderNotCovered',
        dueCents: maxCents,
        remainingCents: Math.max(0, means.spendableCents),
      }
    : undefined;
}
