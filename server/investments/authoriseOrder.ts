import type { ChallengeMethod, Proof } from '../../domain/auth/challenge';
import { romeDay } from '../../domain/calendar/days';
import { isEstimateStale } from '../../domain/investments/estimate';
import { describeQuantity } from '../../domain/investments/quantity';
import type { Language } from '../../domain/language';
import { smsAmount, type Approval } from '../auth/approval';
import { confirmChallenge } from '../auth/confirmChallenge';
import { issueChallenge } from '../auth/issueChallenge';
import { later } from '../clock';
import { findCustomer } from '../customers/customers';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { enqueue } from '../jobs/job';
import { placeHold } from '../ledger/holds';
import type { Services } from '../services';
import { dropUnauthorised } from './endOrder';
import { FOLLOW_LEASE_MS, followOrder } from './followOrder';
import { findTradedInstrument } from './instruments';
import { findOrder, movementOf, unitsOf, type OwnedOrder } from './orders';
import { holdUnits } from './positions';

function describeOrder(order: OwnedOrder, language: Language) {
  const what = `${order.name} (${describeQuantity(order.instrumentType, order.quantity, language)})`;
  const amount = smsAmount(order.maxCents ?? order.totalCents, language);
  return {
    buy: {
      it: `comprare ${what} per non più di ${amount}`,
      en: `buy ${what} for at most ${amount}`,
    },
    sell: {
      it: `vendere ${what} per circa ${amount}`,
      en: `sell ${what} for about ${amount}`,
    },
  }[order.side][language];
}

function approvalFor(order: OwnedOrder, now: Date): Approval {
  if (order.status !== 'awaitingAuth') throw new Problem('orderNotOpen');
  if (isEstimateStale(order, now)) throw new Problem('orderExpired');
  return {
    customerId: order.customerId,
    purpose: 'order',
    subject: order.id,
    terms: [
      order.side,
      order.positionIsin,
      order.quantity,
      order.accountId,
      order.maxCents ?? order.totalCents,
    ],
    action: { it: describeOrder(order, 'it'), en: describeOrder(order, 'en') },
  };
}

/** The status, the hold and the job commit together or not at all. */
async function submit(tx: Queries, order: OwnedOrder, now: Date) {
  const { id, customerId, maxCents } = order;
  // It may have been suspended since the estimate.
  await findTradedInstrument(tx, order.positionIsin, romeDay(now));
  const wasOpen = await tx.run(
    `update orders set status = 'submitted', submitted_at = $2, next_attempt_at = $3
     where id = $1 and status = 'awaitingAuth'`,
    [id, now, later(now, FOLLOW_LEASE_MS)],
  );
  if (!wasOpen) throw new Problem('orderNotOpen');

  if (maxCents === null) {
    await holdUnits(tx, unitsOf(order));
  } else {
    const { language } = await findCustomer(tx, customerId);
    await placeHold(tx, {
      ...movementOf(order, language),
      id,
      amountCents: maxCents,
      at: now,
    });
  }
  await enqueue(tx, followOrder, { id });
  return findOrder(tx, customerId, id);
}

export const challengeOrder = (
  services: Services,
  order: OwnedOrder,
  method: ChallengeMethod,
) => issueChallenge(services, approvalFor(order, services.clock.now()), method);

export function authoriseOrder(
  services: Services,
  order: OwnedOrder,
  proof: Proof,
) {
  const now = services.clock.now();
  return confirmChallenge(services, approvalFor(order, now), proof, {
    onApproved: tx => submit(tx, order, now),
    onExhausted: tx => dropUnauthorised(tx, order.id, now, 'tooManyWrongCodes'),
  });
}
