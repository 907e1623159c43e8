import type { InputOf } from '../../domain/api/endpoint';
import { stands } from '../../domain/checkout/stage';
import type * as api from '../../domain/quickRepeat/api';
import {
  identityOf,
  LABEL_MAX_LENGTH,
  MAX_QUICK_REPEATS,
  repeatOf,
  type QuickRepeat,
} from '../../domain/quickRepeat/quickRepeat';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { findOperation } from '../payments/operations';
import { sha256 } from '../sha256';

export const QUICK_REPEAT_COLUMNS =
  'id, customer_id, account_id, label, kind, payload, payee, amount_cents, use_count, last_used_at';

const SAVE = `
  insert into quick_repeats (customer_id, account_id, kind, payee, destination, amount_cents,
    last_used_at, fingerprint, payload, label)
  select customer_id, account_id, kind, payee, destination, amount_cents,
    authorised_at, $2, $3, coalesce($4, rtrim(left(payee, ${LABEL_MAX_LENGTH})))
  from operations where id = $1
  on conflict (customer_id, fingerprint) do update
    set account_id = excluded.account_id, amount_cents = excluded.amount_cents,
      payee = excluded.payee, label = coalesce($4, quick_repeats.label)
  returning ${QUICK_REPEAT_COLUMNS}`;

export async function deleteQuickRepeat(
  db: Queries,
  customerId: string,
  id: string,
) {
  await db.find(
    'delete from quick_repeats where customer_id = $1 and id = $2 returning id',
    [customerId, id],
  );
}

export async function saveQuickRepeat(
  tx: Queries,
  customerId: string,
  {
    operationId,
    label,
    replaceId,
  }: InputOf<typeof api.saveQuickRepeat>['body'],
) {
  const operation = await findOperation(tx, customerId, operationId);
  const repeat = repeatOf(operation);
  if (!repeat || !stands(operation)) throw new Problem('notRepeatable');
  const fingerprint = sha256(identityOf(repeat));

  // Two saves at once must not both take the last place.
  await tx.run('select from customers where id = $1 for no key update', [
    customerId,
  ]);
  const others = await tx.run(
    'select from quick_repeats where customer_id = $1 and fingerprint <> $2',
    [customerId, fingerprint],
  );
  if (others >= MAX_QUICK_REPEATS) {
    if (!replaceId)
      throw new Problem('quickRepeatsFull', { max: MAX_QUICK_REPEATS });
    await deleteQuickRepeat(tx, customerId, replaceId);
  }
  return tx.find<QuickRepeat>(SAVE, [
    operationId,
    fingerprint,
    repeat.payload,
    label,
  ]);
}
