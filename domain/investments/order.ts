import { cents, day, id, moment, oneOf } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { price, quantity } from './decimal';
import { INSTRUMENT_TYPES, isin } from './instrument';

export const ORDER_SIDES = ['buy', 'sell'] as const;
export type OrderSide = (typeof ORDER_SIDES)[number];

const ORDER_STATUSES = [
  'awaitingAuth',
  'submitted',
  'filled',
  'cancelled',
  'rejected',
] as const;

export const MARKET_REASONS = [
  'priceAboveLimit',
  'notTraded',
  'noCounterparty',
] as const;

const ORDER_REASONS = [...MARKET_REASONS, 'tooManyWrongCodes'] as const;
export type OrderReason = (typeof ORDER_REASONS)[number];

export const orderRequestSchema = object({
  accountId: id(),
  positionIsin: isin(),
  side: oneOf(ORDER_SIDES),
  quantity: quantity(),
});
export type OrderRequest = InferType<typeof orderRequestSchema>;

export const orderSchema = orderRequestSchema.shape({
  id: id(),
  reference: string().required(),
  name: string().required(),
  instrumentType: oneOf(INSTRUMENT_TYPES),
  status: oneOf(ORDER_STATUSES),
  reason: oneOf(ORDER_REASONS).nullable(),
  /** The price and the four amounts are estimates until the order is filled. */
  price: price(),
  valueCents: cents(),
  accruedCents: cents(),
  feeCents: cents(),
  totalCents: cents(),
  /** For a purchase: the highest price it can fill at, and the money held for that. */
  limitPrice: string().defined().nullable(),
  maxCents: cents().nullable(),
  settlementDate: day(),
  createdAt: moment(),
  submittedAt: moment().nullable(),
  cancelRequestedAt: moment().nullable(),
  endedAt: moment().nullable(),
});
export type Order = InferType<typeof orderSchema>;
