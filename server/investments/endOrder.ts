import { amountsAt } from '../../domain/investments/estimate';
import type { OrderReason } from '../../domain/investments/order';
import { findCustomer } from '../customers/customers';
import type { Queries } from '../database/database';
import type { OrderEnding } from '../gateways/market';
import { feeLegs } from '../ledger/feeLegs';
import { releaseHold } from '../ledger/holds';
import { post } from '../ledger/post';
import { movementOf, SELECT_ORDERS, unitsOf, type OwnedOrder } from './orders';
import { addUnits, releaseUnits, removeHeldUnits } from './positions';

async function fill(tx: Queries, order: OwnedOrder, price: string, now: Date) {
  const { valueCents, accruedCents, feeCents, totalCents } = amountsAt(
    order,
    price,
  );
  await tx.run(
    'update orders set price = $2, value_cents = $3, fee_cents = $4, total_cents = $5 where id = $1',
    [order.id, price, valueCents, feeCents, totalCents],
  );

  const buying = order.side === 'buy';
  await (buying
    ? addUnits(tx, { ...unitsOf(order), price })
    : removeHeldUnits(tx, unitsOf(order)));

  const { language } = await findCustomer(tx, order.customerId);
  const toMarketCents = (valueCents + accruedCents) * (buying ? 1 : -1);
  await post(tx, {
    key: `order:${order.id}`,
    at: now,
    valueDate: order.settlementDate,
    holdId: order.id,
    legs: [
      ...feeLegs({ ...order, feeCents, chargedFor: order.name }, language),
      { ...movementOf(order, language), amountCents: -toMarketCents },
      { bankAccount: 'market', amountCents: toMarketCents },
    ],
  });
}

/** Applies the market's last word on an order. Only the first one to arrive counts. */
export async function endOrder(
  tx: Queries,
  orderId: string,
  ending: OrderEnding,
  now: Date,
) {
  const order = await tx.first<OwnedOrder>(
    `${SELECT_ORDERS} where id = $1 and status = 'submitted' for no key update of orders`,
    [orderId],
  );
  if (!order) return;

  await tx.run(
    'update orders set status = $2, reason = $3, ended_at = $4 where id = $1',
    [
      orderId,
      ending.status,
      ending.status === 'rejected' ? ending.reason : null,
      now,
    ],
  );
  if (ending.status === 'filled') await fill(tx, order, ending.price, now);
  else if (order.side === 'buy') await releaseHold(tx, orderId);
  else await releaseUnits(tx, unitsOf(order));
}

/** Cancels an order that holds nothing yet. One that is past that point is left alone. */
export async function dropUnauthorised(
  db: Queries,
  orderId: string,
  now: Date,
  reason?: OrderReason,
) {
  await db.run(
    `update orders set status = 'cancelled', reason = $3, ended_at = $2
     where id = $1 and status = 'awaitingAuth'`,
    [orderId, now, reason],
  );
}
