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
import { placeHold } from '../ledger/holds';
import { countQuickRepeatUse } from '../quickRepeat/countUse';
import type { Services } from '../services';
import {
  ATTEMPT_LEASE_MS,
  DISPATCHED_COLUMNS,
  makeAttempt,
} from './dispatchPayment';
import { closeUnpaid } from './endOperation';
import { enforceLimits } from './enforceLimits';
import { HANDLERS } from './handlers';
import { holdFor } from './movementOf';
import { spentTodayCents } from './operations';
import type { Dispatched, OwnedOperation } from './paymentHandler';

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
    attempts = $4::int, next_attempt_at = $5, release_hold_at = $6
  where id = $1 and status = 'awaitingAuth' returning ${DISPATCHED_COLUMNS}`;

function markAuthorised(tx: Queries, open: OwnedOperation, now: Date) {
  // Midnight or a cut-off may have passed since the payment was prepared.
  const handler = HANDLERS[open.kind];
  const today = romeDay(now);
  const wanted = open.executionDate > today ? open.executionDate : today;
  const executionDate = handler.executionDate?.(wanted, now) ?? wanted;
  const leavesNow = executionDate === today;

  return tx
    .first<Dispatched>(MARK_AUTHORISED, [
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

/** The cap check, the hold and the record of the first attempt commit together or not at all. */
async function commitPayment(tx: Queries, open: OwnedOperation, now: Date) {
  const [spentBefore, operation] = await together(
    () => spentTodayCents(tx, open.customerId, now),
    () => markAuthorised(tx, open, now),
  );
  enforceLimits({ ...open, spentTodayCents: spentBefore });
  if (!operation) throw new Problem('operationNotOpen');

  const { kind, funds } = operation;
  await together(
    async () => HANDLERS[kind].onAuthorised?.(tx, operation, now),
    () => countQuickRepeatUse(tx, operation, now),
    async () => funds === 'held' && placeHold(tx, holdFor(operation, now)),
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

export async function authoriseOperation(
  services: Services,
  open: OwnedOperation,
  proof: Proof,
): Promise<OwnedOperation> {
  const { clock, followUps } = services;
  const authorised = await confirmChallenge(
    services,
    approvalFor(open, clock.now()),
    proof,
    {
      onApproved: tx => commitPayment(tx, open, clock.now()),
      onExhausted: tx =>
        closeUnpaid(tx, open.id, 'tooManyWrongCodes', clock.now()),
    },
  );
  const { attempts, payer, ...operation } = authorised;
  // Not through the queue, where it could wait behind a night's scheduled payments.
  if (attempts > 0) followUps.add(makeAttempt(authorised, services));
  return operation;
}
