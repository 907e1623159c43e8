import { MINUTE_MS } from '../../domain/calendar/days';
import { later } from '../clock';
import { logFailure } from '../failures';
import { GATEWAY_TIMEOUT_MS } from '../gateways/gateway';
import type { Job } from '../jobs/job';
import type { Services } from '../services';
import { settle } from './endOperation';
import { HANDLERS } from './handlers';
import { OPERATION_COLUMNS } from './operations';
import type { Dispatched } from './paymentHandler';

/** An attempt that has not reported back after this long died with its process. */
export const ATTEMPT_LEASE_MS = GATEWAY_TIMEOUT_MS + 2000;

const EAGER_INTERVAL_MS = 2000;
const EAGER_ATTEMPTS = 30;
const LONGEST_INTERVAL_MS = 5 * MINUTE_MS;

/** From the start of one attempt to the next: steady for a minute or more, then ever longer. */
const intervalAfter = (attempts: number) =>
  Math.min(
    LONGEST_INTERVAL_MS,
    EAGER_INTERVAL_MS * 1.3 ** Math.max(0, attempts - EAGER_ATTEMPTS),
  );

export const DISPATCHED_COLUMNS = `${OPERATION_COLUMNS}, attempts, (
  select json_build_object('name', full_name, 'iban', iban, 'taxCode', tax_code)
  from accounts join customers on customers.id = accounts.customer_id
  where accounts.id = account_id) as payer`;

/** Sends a payment or asks about it, once the attempt is on record. */
export async function makeAttempt(operation: Dispatched, services: Services) {
  const { db, clock, log } = services;
  const startedAt = clock.now();
  const { id, kind, attempts } = operation;

  // Silence is not failure: the money may have left, so only an answer ends a payment.
  const answer = await HANDLERS[kind]
    .dispatch(operation, services)
    .catch((error: Error) => {
      logFailure(log, 'no answer', { operationId: id, error });
      return { status: 'pending' as const };
    });

  if (answer.status === 'pending') {
    await db.run(
      'update operations set next_attempt_at = $3 where id = $1 and attempts = $2',
      [id, attempts, later(startedAt, intervalAfter(attempts))],
    );
  } else {
    await db.transaction(tx => settle(tx, id, answer, clock.now()));
  }
}

// Matching on the count of attempts makes a job that runs twice do nothing the second time.
const BEGIN_ATTEMPT = `
  update operations set attempts = attempts + 1, next_attempt_at = $3
  where id = $1 and attempts = $2 and status = 'pending' and funds <> 'untouched'
  returning ${DISPATCHED_COLUMNS}`;

export const dispatchPayment: Job<{ id: string; attempts: number }> = {
  name: 'dispatchPayment',
  async run({ id, attempts }, services) {
    const operation = await services.db.first<Dispatched>(BEGIN_ATTEMPT, [
      id,
      attempts,
      later(services.clock.now(), ATTEMPT_LEASE_MS),
    ]);
    if (operation) await makeAttempt(operation, services);
  },
};
