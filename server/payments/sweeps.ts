import { MINUTE_MS } from '../../domain/calendar/days';
import { later } from '../clock';
import type { Queries } from '../database/database';
import { eachApart } from '../jobs/eachApart';
import { enqueue } from '../jobs/job';
import type { Sweep } from '../jobs/sweeps';
import { releaseHold, tryHold } from '../ledger/holds';
import { AUTHORISE_WITHIN_MS } from './authoriseOperation';
import { ATTEMPT_LEASE_MS, dispatchPayment } from './dispatchPayment';
import { closeUnpaid } from './endOperation';
import { holdFor } from './movementOf';
import { OPERATION_COLUMNS } from './operations';
import type { OwnedOperation } from './paymentHandler';

type Due = OwnedOperation & { attempts: number };

const BEAT_MS = 400;
const BATCH_SIZE = 1000;

/** Another process may have got there first, so each payment is checked again under its lock. */
const forEachDue = (
  name: string,
  { among, dueAt }: { among: string; dueAt: string },
  act: (tx: Queries, operation: Due, now: Date) => Promise<unknown>,
): Sweep => ({
  name,
  everyMs: BEAT_MS,
  async run(services) {
    const { db, clock } = services;
    const isDue = `${among} and ${dueAt} <= $1`;
    // The hidden limit avoids a bitmap scan, which revisits every settled payment until a vacuum.
    const due = await db.all<{ id: string }>(
      `select id from operations where ${isDue}
       order by ${dueAt}, authorised_at limit (select ${BATCH_SIZE})`,
      [clock.now()],
    );
    await eachApart(services, due, async (tx, { id }, now) => {
      const operation = await tx.first<Due>(
        `select ${OPERATION_COLUMNS}, attempts from operations
         where id = $2 and ${isDue} for no key update`,
        [now, id],
      );
      if (operation) await act(tx, operation, now);
    });
  },
});

/** Starts scheduled payments on their day, and asks again about unanswered ones. */
const sendDuePayments = forEachDue(
  'sendDuePayments',
  { among: "status = 'pending'", dueAt: 'next_attempt_at' },
  async (tx, operation, now) => {
    const { id, attempts, funds } = operation;
    if (
      funds === 'untouched' &&
      !(await tryHold(tx, holdFor(operation, now)))
    ) {
      return closeUnpaid(tx, id, 'insufficientFunds', now);
    }
    await tx.run(
      'update operations set funds = $2, next_attempt_at = $3 where id = $1',
      [
        id,
        funds === 'untouched' ? 'held' : funds,
        later(now, ATTEMPT_LEASE_MS),
      ],
    );
    return enqueue(tx, dispatchPayment, { id, attempts });
  },
);

const releaseUnansweredHolds = forEachDue(
  'releaseUnansweredHolds',
  { among: "funds = 'held'", dueAt: 'release_hold_at' },
  async (tx, { id }) => {
    await tx.run("update operations set funds = 'released' where id = $1", [
      id,
    ]);
    await releaseHold(tx, id);
  },
);

const closeAbandonedPayments: Sweep = {
  name: 'closeAbandonedPayments',
  everyMs: MINUTE_MS,
  run: ({ db, clock }) =>
    db.run(
      `update operations set status = 'rejected', reason = 'notAuthorised', settled_at = $1
       where status = 'awaitingAuth' and created_at < $2`,
      [clock.now(), later(clock.now(), -AUTHORISE_WITHIN_MS)],
    ),
};

export const paymentSweeps = [
  sendDuePayments,
  releaseUnansweredHolds,
  closeAbandonedPayments,
];
