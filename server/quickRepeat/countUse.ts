import { KIND_RULES } from '../../domain/payments/kinds';
import { identityOf, repeatOf } from '../../domain/quickRepeat/quickRepeat';
import type { Queries } from '../database/database';
import type { OwnedOperation } from '../payments/paymentHandler';
import { sha256 } from '../sha256';

// A repeat whose purpose was edited, as a rent's is each month, is known by its destination.
const COUNT_USE = `
  update quick_repeats set use_count = use_count + 1, last_used_at = $4
  where id = (
    select id from quick_repeats where customer_id = $1 and (fingerprint = $2 or destination = $3)
    order by fingerprint = $2 desc, amount_cents = $5 desc, use_count desc limit 1)`;

export async function countQuickRepeatUse(
  tx: Queries,
  operation: OwnedOperation,
  now: Date,
) {
  const repeat = repeatOf(operation);
  if (!repeat) return;
  await tx.run(COUNT_USE, [
    operation.customerId,
    sha256(identityOf(repeat)),
    KIND_RULES[operation.kind].destination?.(operation.payload),
    now,
    operation.amountCents,
  ]);
}
