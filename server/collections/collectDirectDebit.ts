import { randomUUID } from 'node:crypto';
import type { InputOf } from '../../domain/api/endpoint';
import { romeDay } from '../../domain/calendar/days';
import type * as backoffice from '../../domain/collections/backoffice';
import type { DirectDebit, Mandate } from '../../domain/collections/mandate';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { debitIfCovered } from '../ledger/debitIfCovered';
import type { Services } from '../services';
import { DEBIT_COLUMNS, MANDATE_COLUMNS } from './mandates';

type Presentment = InputOf<typeof backoffice.collectDirectDebit>;

/** Takes the money, or gives the reason why it cannot be taken. */
async function charge(
  tx: Queries,
  mandate: Mandate,
  { id, amountCents, description, date }: Omit<DirectDebit, 'refusal'>,
  at: Date,
): Promise<DirectDebit['refusal']> {
  if (mandate.status === 'revoked') return 'mandateRevoked';
  const { accountId, category, creditor: counterparty } = mandate;
  const collected = await debitIfCovered(tx, {
    key: `directDebit:${id}`,
    at,
    bookingDate: date,
    movement: { accountId, category, counterparty, description },
    credits: [{ bankAccount: 'directDebits', amountCents }],
  });
  return collected ? null : 'insufficientFunds';
}

async function decide(
  tx: Queries,
  { params, body, idempotencyKey }: Presentment,
  at: Date,
) {
  const { amountCents, description, bookingDate: date = romeDay(at) } = body;
  if (date > romeDay(at)) throw Problem.at('bookingDate', 'dateInFuture');

  // A revocation, or this same call made twice, waits on the mandate.
  const mandate = await tx.find<Mandate>(
    `select ${MANDATE_COLUMNS} from mandates where id = $1 for no key update`,
    [params.id],
  );
  const earlier = await tx.first<DirectDebit>(
    `select ${DEBIT_COLUMNS} from direct_debits where mandate_id = $1 and idempotency_key = $2`,
    [mandate.id, idempotencyKey],
  );
  if (earlier) {
    const isSame =
      earlier.amountCents === amountCents &&
      earlier.description === description &&
      earlier.date === (body.bookingDate ?? earlier.date);
    if (!isSame) throw new Problem('idempotencyConflict');
    return earlier;
  }

  const debit = { id: randomUUID(), amountCents, description, date };
  const refusal = await charge(tx, mandate, debit, at);
  await tx.run(
    `insert into direct_debits (id, mandate_id, idempotency_key, amount_cents, description, date,
       refusal, presented_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      debit.id,
      mandate.id,
      idempotencyKey,
      amountCents,
      description,
      date,
      refusal,
      at,
    ],
  );
  return { ...debit, refusal };
}

/** A refusal is recorded before it is answered, so the customer sees what was turned away. */
export async function collectDirectDebit(
  presentment: Presentment,
  { db, clock }: Services,
) {
  const debit = await db.transaction(tx =>
    decide(tx, presentment, clock.now()),
  );
  if (debit.refusal) throw new Problem(debit.refusal);
  return debit;
}
