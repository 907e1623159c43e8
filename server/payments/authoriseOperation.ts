import type { ChallengeMethod, Proof } from '../../domain/auth/challenge';
import { MINUTE_MS, romeDay, romeMoment } from '../../domain/calendar/days';
import type { Language } from '../../domain/language';
import { KIND_RULES } from '../../domain/payments/kinds';
import { smsAmount, type Approval } from '../auth/approval';
import { confirmChallenge } from '../auth/confirmChallenge';
import { issueChallenge } from '../auth/issueChallenge';
import { later } from '../clock';
import type { Queries } from '../database/database';
import { together } from '../database/together';
import { Problem } from '../http/Problem';
import { enqueue } from '../jobs/job';
import { placeHold } from '../ledger/holds';
import { countQuickRepeatUse } from '../quickRepeat/countUse';
import type { Services } from '../services';
import { ATTEMPT_LEASE_MS, dispatchPayment } from './dispatchPayment';
import { closeUnpaid } from './endOperation';
import { enforceLimits } from './enforceLimits';
import { HANDLERS } from './handlers';
import { holdFor } from './movementOf';
import { OPERATION_COLUMNS, spentTodayCents } from './operations';
import type { OwnedOperation } from './paymentHandler';

/** How long what was looked up and verified for a payment is trusted. */
export const AUTHORISE_WITHIN_MS = 30 * MINUTE_MS;

function describePayment(operation: OwnedOperation, language: Language) {
  const amount = smsAmount(operation.amountCents, language);
  const rules = KIND_RULES[operation.kind];
  const payee = rules.challengePayee?.(operation, language) ?? operation.payee;
  return language === 'it'
    ? `pagare ${amount} a ${payee}`
    : `pay ${amount} to ${payee}`;
}

function approvalFor(operation: OwnedOperation, now: Date): Approval {
  if (operation.status !== 'awaitingAuth')
    throw new Problem('operationNotOpen');
  if (later(new Date(operation.createdAt), AUTHORISE_WITHIN_MS) <= now) {
    throw new Problem('operationExpired');
  }
  return {
    customerId: operation.customerId,
    purpose: 'payment',
    subject: operation.id,
    terms: [
      operation.amountCents,
      operation.payee,
      JSON.stringify(operation.payload),
    ],
    action: {
      it: describePayment(operation, 'it'),
      en: describePayment(operation, 'en'),
    },
  };
}

const MARK_AUTHORISED = `
  update operations set status = 'pending', authorised_at = $2, execution_date = $3,
    funds = case when future_dated and not $4 then 'untouched' else 'held' end,
    next_attempt_at = $5, release_hold_at = $6
  where id = $1 and status = 'awaitingAuth' returning ${OPERATION_COLUMNS}`;

function markAuthorised(tx: Queries, open: OwnedOperation, now: Date) {
  // Midnight or a cut-off may have passed since the payment was prepared.
  const handler = HANDLERS[open.kind];
  const today = romeDay(now);
  const wanted = open.executionDate > today ? open.executionDate : today;
  const executionDate = handler.executionDate?.(wanted, now) ?? wanted;
  const leavesNow = executionDate === today;

  return tx
    .first<OwnedOperation>(MARK_AUTHORISED, [
      open.id,
      now,
      executionDate,
      leavesNow,
      leavesNow ? later(now, ATTEMPT_LEASE_MS) : romeMoment(executionDate),
      handler.releaseHoldAfterMs && later(now, handler.releaseHoldAfterMs),
    ])
    .catch((error: Error & { constraint?: string }) => {
      throw error.constraint === 'one_payment_per_claim'
        ? new Problem('alreadyPaid')
        : error;
    });
}

/** The cap check, the hold and the dispatch job commit together or not at all. */
async function commitPayment(tx: Queries, open: OwnedOperation, now: Date) {
  const [spentBefore, operation] = await together(
    () => spentTodayCents(tx, open.customerId, now),
    () => markAuthorised(tx, open, now),
  );
  enforceLimits({ ...open, spentTodayCents: spentBefore });
  if (!operation) throw new Problem('operationNotOpen');

  const { id, kind, funds, executionDate } = operation;
  await together(
    async () => HANDLERS[kind].onAuthorised?.(tx, operation, now),
    () => countQuickRepeatUse(tx, operation, now),
    async () => funds === 'held' && placeHold(tx, holdFor(operation, now)),
    async () =>
      executionDate === romeDay(now) &&
      enqueue(tx, dispatchPayment, { id, attempts: 0 }),
  );
  return operation;
}

export const challengeOperation = (
  services: Services,
  operation: OwnedOperation,
  method: ChallengeMethod,
) =>
  issueChallenge(
    services,
    approvalFor(operation, services.clock.now()),
    method,
  );

export function authoriseOperation(
  services: Services,
  operation: OwnedOperation,
  proof: Proof,
) {
  const { clock } = services;
  return confirmChallenge(
    services,
    approvalFor(operation, clock.now()),
    proof,
    {
      onApproved: tx => commitPayment(tx, operation, clock.now()),
      onExhausted: tx =>
        closeUnpaid(tx, operation.id, 'tooManyWrongCodes', clock.now()),
    },
  );
}
