import { romeDay } from '../../domain/calendar/days';
import { KIND_RULES } from '../../domain/payments/kinds';
import type { CommonReason } from '../../domain/payments/operation';
import { findCustomer } from '../customers/customers';
import type { Queries } from '../database/database';
import { feeLegs } from '../ledger/feeLegs';
import { releaseHold } from '../ledger/holds';
import { post } from '../ledger/post';
import { HANDLERS } from './handlers';
import { movementOf } from './movementOf';
import { OPERATION_COLUMNS } from './operations';
import type { OwnedOperation, Verdict } from './paymentHandler';

async function feeOf(tx: Queries, operation: OwnedOperation) {
  if (operation.feeCents === 0) return [];
  const { language } = await findCustomer(tx, operation.customerId);
  const chargedFor = KIND_RULES[operation.kind].title[language];
  return feeLegs(
    { ...operation, chargedFor, operationId: operation.id },
    language,
  );
}

/** Books or releases a payment that was sent. Only the first verdict counts. */
export async function settle(
  tx: Queries,
  operationId: string,
  verdict: Verdict,
  now: Date,
) {
  const executed = verdict.status === 'executed';
  const operation = await tx.first<OwnedOperation>(
    `update operations
     set status = $2, settled_at = $3, funds = $4, provider_reference = $5, reason = $6
     where id = $1 and status = 'pending' returning ${OPERATION_COLUMNS}`,
    [
      operationId,
      verdict.status,
      now,
      ...(executed
        ? ['booked', verdict.providerReference, null]
        : ['released', null, verdict.reason]),
    ],
  );
  if (!operation) return;

  const handler = HANDLERS[operation.kind];
  await handler.onEnded?.(tx, operation);
  if (!executed) return releaseHold(tx, operation.id);

  const { amountCents } = operation;
  await post(tx, {
    key: `operation:${operation.id}`,
    at: now,
    holdId: operation.id,
    legs: [
      ...(await feeOf(tx, operation)),
      { amountCents: -amountCents, ...movementOf(operation) },
      {
        ...(verdict.credit ?? { bankAccount: handler.settlementAccount }),
        amountCents,
      },
    ],
  });
}

/** Ends a payment that is unauthorised or waiting for its day. Gives nothing if it is past that point. */
export async function closeUnpaid(
  tx: Queries,
  operationId: string,
  reason: CommonReason,
  now: Date,
) {
  const operation = await tx.first<OwnedOperation>(
    `update operations
     set status = $2, reason = $3, settled_at = $4,
         funds = case funds when 'held' then 'released' else funds end
     where id = $1 and status in ('awaitingAuth', 'pending') and attempts = 0
       and (funds = 'untouched' or execution_date > $5)
     returning ${OPERATION_COLUMNS}`,
    [
      operationId,
      reason === 'insufficientFunds' ? 'failed' : 'rejected',
      reason,
      now,
      romeDay(now),
    ],
  );
  if (operation?.authorisedAt)
    await HANDLERS[operation.kind].onEnded?.(tx, operation);
  if (operation?.funds === 'released') await releaseHold(tx, operation.id);
  return operation;
}
