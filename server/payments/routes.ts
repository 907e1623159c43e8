import { romeDay } from '../../domain/calendar/days';
import * as api from '../../domain/payments/api';
import {
  DAILY_CAP_CENTS,
  remainingTodayCents,
  TRANSFER_CAP_CENTS,
} from '../../domain/payments/limits';
import { Problem } from '../http/Problem';
import { route } from '../http/route';
import { authoriseOperation, challengeOperation } from './authoriseOperation';
import { createOperation } from './createOperation';
import { closeUnpaid } from './endOperation';
import { findOperation, spentTodayCents } from './operations';

export const paymentRoutes = [
  route(api.createOperation, (call, services) =>
    createOperation(services, call),
  ),

  route(api.getOperation, ({ customerId, params }, { db }) =>
    findOperation(db.lookUps, customerId, params.id),
  ),

  route(
    api.challengeOperation,
    async ({ customerId, params, body }, services) => {
      const operation = await findOperation(
        services.db.lookUps,
        customerId,
        params.id,
      );
      return challengeOperation(services, operation, body.method);
    },
  ),

  route(
    api.authoriseOperation,
    async ({ customerId, params, body }, services) => {
      const operation = await findOperation(
        services.db.lookUps,
        customerId,
        params.id,
      );
      return authoriseOperation(services, operation, body);
    },
  ),

  route(api.cancelOperation, async ({ customerId, params }, { db, clock }) => {
    const operation = await findOperation(db, customerId, params.id);
    if (operation.reason === 'cancelled') return operation;
    const cancelled = await db.transaction(tx =>
      closeUnpaid(tx, operation.id, 'cancelled', clock.now()),
    );
    if (!cancelled) throw new Problem('operationNotCancellable');
    return cancelled;
  }),

  route(api.getLimits, async ({ customerId }, { db, clock }) => {
    const now = clock.now();
    const spent = await spentTodayCents(db, customerId, now);
    return {
      today: romeDay(now),
      transferCapCents: TRANSFER_CAP_CENTS,
      dailyCapCents: DAILY_CAP_CENTS,
      spentTodayCents: spent,
      remainingTodayCents: remainingTodayCents(spent),
    };
  }),
];
