import Big from 'big.js';
import { oneOf } from '../../domain/api/schemas';
import { object, string } from '../../domain/api/yup';
import { price } from '../../domain/investments/decimal';
import {
  MARKET_REASONS,
  type Order,
  type OrderReason,
} from '../../domain/investments/order';
import { GatewayError, type Gateway } from './gateway';

export type OrderEnding =
  | { status: 'filled'; price: string }
  | { status: 'cancelled' | 'rejected'; reason?: OrderReason };

export type MarketReport = OrderEnding | { status: 'open' };

const reportSchema = object({
  reference: string().required(),
  status: oneOf(['open', 'filled', 'cancelled', 'rejected']),
  price: price().notRequired(),
  reason: string().notRequired(),
});

export const ticketOf = (order: Order) => ({
  reference: order.reference,
  isin: order.positionIsin,
  instrumentType: order.instrumentType,
  side: order.side,
  quantity: order.quantity,
  referencePrice: order.price,
  limitPrice: order.limitPrice,
  accruedCents: order.accruedCents,
  settlementDate: order.settlementDate,
});
export type Ticket = ReturnType<typeof ticketOf>;

/**
 * Places the order, or withdraws it if the customer has asked to, and gives its state.
 * Either call can be repeated: the market knows an order by its reference.
 */
export async function askMarket(
  gateway: Gateway,
  order: Order,
): Promise<MarketReport> {
  const { reference, limitPrice } = order;
  const report = await gateway.json(
    order.cancelRequestedAt
      ? {
          path: '/cancellations',
          body: { reference },
          idempotencyKey: `${order.id}:cancel`,
        }
      : { path: '/orders', body: ticketOf(order), idempotencyKey: order.id },
    reportSchema,
  );
  if (report.reference !== reference)
    throw new GatewayError('market', 'another order');

  if (report.status !== 'filled') {
    const reason = MARKET_REASONS.find(known => known === report.reason);
    return { status: report.status, reason };
  }
  if (!report.price) throw new GatewayError('market', 'no price');
  if (limitPrice && Big(report.price).gt(limitPrice))
    throw new GatewayError('market', 'filled above the limit');
  return { status: 'filled', price: report.price };
}
