import { MINUTE_MS } from '../../domain/calendar/days';
import { later } from '../clock';
import { Problem } from '../http/Problem';
import type { Services } from '../services';

export interface Quota {
  name: string;
  perMinute: number;
}

/** Refuses a customer who has done this too often in the last minute, through any process. */
export async function spendQuota(
  { db, clock }: Services,
  customerId: string,
  quota: Quota,
) {
  const now = clock.now();
  const allowed = await db.run(
    `insert into quotas (customer_id, name, used_at) values ($1, $2, array[$3::timestamptz])
     on conflict (customer_id, name) do update
       set used_at = (excluded.used_at || quotas.used_at)[1:$4]
       where coalesce(quotas.used_at[$4] <= $5, true)`,
    [customerId, quota.name, now, quota.perMinute, later(now, -MINUTE_MS)],
  );
  if (!allowed)
    throw new Problem('tooManyRequests', {
      retryAfterSeconds: MINUTE_MS / 1000,
    });
}
