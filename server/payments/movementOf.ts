import { KIND_RULES } from '../../domain/payments/kinds';
import { totalCents, type Operation } from '../../domain/payments/operation';
import type { Hold } from '../ledger/holds';

/** How a payment reads among the movements, held or booked. */
export const movementOf = (operation: Operation) => ({
  accountId: operation.accountId,
  description: operation.description,
  counterparty: operation.payee,
  category: KIND_RULES[operation.kind].category,
  operationId: operation.id,
});

export const holdFor = (operation: Operation, at: Date): Hold => ({
  id: operation.id,
  amountCents: totalCents(operation),
  at,
  ...movementOf(operation),
});
