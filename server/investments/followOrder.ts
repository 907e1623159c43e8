import { MINUTE_MS } from '../../domain/calendar/days';
import { later } from '../clock';
import { GATEWAY_TIMEOUT_MS, GatewayError } from '../gateways/gateway';
import { askMarket } from '../gateways/market';
import { enqueue, type Job } from '../jobs/job';
import type { Sweep } from '../jobs/sweeps';
import { endOrder } from './endOrder';
import { SELECT_ORDERS, type OwnedOrder } from './orders';

/** A call that has not reported back after this long died with its process. */
export const FOLLOW_LEASE_MS = GATEWAY_TIMEOUT_MS + 2000;

const SHORTEST_PAUSE_MS = 1000;
const BATCH_SIZE = 200;

/** The longer an order has waited, the less often it is asked about. */
function pauseMs(order: OwnedOrder, now: Date) {
  const since = order.cancelRequestedAt ?? order.submittedAt ?? order.createdAt;
  const waitedMs = now.getTime() - Date.parse(since);
  return Math.min(MINUTE_MS, Math.max(SHORTEST_PAUSE_MS, waitedMs / 10));
}

/** Only the market's answer ends an order: after silence it may have been filled. */
export const followOrder: Job<{ id: string }> = {
  name: 'followOrder',
  async run({ id }, { db, clock, log, gateways }) {
    const order = await db.first<OwnedOrder>(
      `${SELECT_ORDERS} where id = $1 and status = 'submitted'`,
      [id],
    );
    if (!order) return;

    const report = await askMarket(gateways.market, order).catch(
      (error: unknown) => {
        if (!(error instanceof GatewayError)) throw error;
        log.warn({ orderId: id, error }, 'no answer');
        return { status: 'open' as const };
      },
    );

    const now = clock.now();
    if (report.status === 'open') {
      await db.run('update orders set next_attempt_at = $2 where id = $1', [
        id,
        later(now, pauseMs(order, now)),
      ]);
    } else {
      await db.transaction(tx => endOrder(tx, id, report, now));
    }
  },
};

export const followOpenOrders: Sweep = {
  name: 'followOpenOrders',
  everyMs: SHORTEST_PAUSE_MS / 2,
  run: ({ db, clock }) =>
    db.transaction(async tx => {
      const due = await tx.all<{ id: string }>(
        `update orders set next_attempt_at = $2 where id = any(array(
           select id from orders where status = 'submitted' and next_attempt_at <= $1
           order by next_attempt_at limit ${BATCH_SIZE} for no key update skip locked))
         returning id`,
        [clock.now(), later(clock.now(), FOLLOW_LEASE_MS)],
      );
      for (const order of due) await enqueue(tx, followOrder, order);
    }),
};
