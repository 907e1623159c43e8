import { KIND_RULES } from '../../domain/payments/kinds';
import type { CommonReason } from '../../domain/payments/operation';
import { findCustomer } from '../customers/customers';
import type { Queries } from '../database/database';
import { releaseHold } from '../ledger/holds';
import { post, type Leg } from '../ledger/post';
import { HANDLERS } from './handlers';
import { movementOf } from './movementOf';
import { OPERATION_COLUMNS } from './operations';
import type { OwnedOperation, Verdict } from './paymentHandler';

const FEE = { it: 'Commissione', en: 'Fee' };

/** A fee is a movement of its own, as on any Italian statement. */
async function feeLegs(tx: Queries, operation: OwnedOperation): Promise<Leg[]> {
  if (operation.feeCents === 0) return [];
  const { language } = await findCustomer(tx, operation.customerId);
  return [
    {
      ...movementOf(operation),
      amountCents: -operation.feeCents,
      description: `${FEE[language]} · ${KIND_RULES[operation.kind].title[language]}`,
      counterparty: null,
      category: 'fees',
    },
    { bankAccount: 'fees', amountCents: operation.feeCents },
  ];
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
      ...(await feeLegs(tx, operation)),
      { ...movementOf(operation), amountCents: -amountCents },
      {
        ...(verdict.credit ?? { bankAccount: handler.settlementAccount }),
        amountCents,
      },
    ],
  });
}

/** Ends a payment whose money was never touched. Gives nothing if it is past that point. */
export async function closeUnpaid(
  tx: Queries,
  operationId: string,
  reason: CommonReason,
  now: Date,
) {
  const operation = await tx.first<OwnedOperation>(
    `update operations set status = $2, reason = $3, settled_at = $4
     where id = $1 and status in ('awaitingAuth', 'pending') and funds = 'untouched'
     returning ${OPERATION_COLUMNS}`,
    [
      operationId,
      reason === 'insufficientFunds' ? 'failed' : 'rejected',
      reason,
      now,
    ],
  );
  if (operation?.authorisedAt)
    await HANDLERS[operation.kind].onEnded?.(tx, operation);
  return operation;
}
