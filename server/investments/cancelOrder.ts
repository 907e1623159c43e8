import { later } from '../clock';
import { Problem } from '../http/Problem';
import type { Services } from '../services';
import { dropUnauthorised } from './endOrder';
import { FOLLOW_LEASE_MS, followOrder } from './followOrder';
import { findOrder, type OwnedOrder } from './orders';

/**
 * The market alone decides between a cancellation and a fill. The request is stored
 * first, so that it is repeated until the market has answered it.
 */
export async function cancelOrder(
  services: Services,
  { id, customerId }: OwnedOrder,
) {
  const { db, clock } = services;
  const now = clock.now();
  await dropUnauthorised(db, id, now);
  const newlyRequested = await db.run(
    `update orders set cancel_requested_at = $2, next_attempt_at = $3
     where id = $1 and status = 'submitted' and cancel_requested_at is null`,
    [id, now, later(now, FOLLOW_LEASE_MS)],
  );
  if (newlyRequested) await followOrder.run({ id }, services);

  const order = await findOrder(db, customerId, id);
  if (order.status === 'filled' || order.status === 'rejected')
    throw new Problem('orderNotCancellable');
  return order;
}
