import { DEFAULT_PAGE_SIZE } from '../../domain/api/schemas';
import type { Language } from '../../domain/language';
import type { Order } from '../../domain/investments/order';
import { describeQuantity } from '../../domain/investments/quantity';
import type { Queries } from '../database/database';
import { pageById } from '../database/pageById';
import type { MovementWords } from '../ledger/post';
import type { Units } from './positions';

export type OwnedOrder = Order & { customerId: string };

export const SELECT_ORDERS = `
  select id, customer_id, account_id, reference, isin as position_isin, name, instrument_type, side,
    quantity, status, reason, price, value_cents, accrued_cents, fee_cents, total_cents, limit_price,
    max_cents, settlement_date, created_at, submitted_at, cancel_requested_at, ended_at
  from orders join instruments using (isin)`;

export const findOrder = (db: Queries, customerId: string, orderId: string) =>
  db.find<OwnedOrder>(`${SELECT_ORDERS} where customer_id = $1 and id = $2`, [
    customerId,
    orderId,
  ]);

/** The cursor is the id of the last order on the page before. */
export async function listOrders(
  db: Queries,
  customerId: string,
  { cursor, limit = DEFAULT_PAGE_SIZE }: { cursor?: string; limit?: number },
) {
  const orders = await db.unprepared<OwnedOrder>(
    `${SELECT_ORDERS} where customer_id = $1 and submitted_at is not null
       and ($2::uuid is null or (submitted_at, id) <
         ((select submitted_at from orders where customer_id = $1 and id = $2), $2))
     order by submitted_at desc, id desc limit $3`,
    [customerId, cursor, limit + 1],
  );
  return pageById(orders, limit);
}

export const unitsOf = (order: OwnedOrder): Units => ({
  customerId: order.customerId,
  isin: order.positionIsin,
  quantity: order.quantity,
});

const SIDE_NAMES = {
  buy: { it: 'Acquisto', en: 'Purchase' },
  sell: { it: 'Vendita', en: 'Sale' },
};

export const movementOf = (
  order: Order,
  language: Language,
): MovementWords & { accountId: string } => ({
  accountId: order.accountId,
  description: [
    SIDE_NAMES[order.side][language],
    describeQuantity(order.instrumentType, order.quantity, language),
    order.reference,
  ].join(' · '),
  counterparty: order.name,
  category: 'savings',
});
