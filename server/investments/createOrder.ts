import stableJson from 'fast-json-stable-stringify';
import { spendableCents } from '../../domain/accounts/account';
import { romeDay, type Day } from '../../domain/calendar/days';
import {
  estimateOrder,
  findOrderFault,
} from '../../domain/investments/estimate';
import type { OrderRequest } from '../../domain/investments/order';
import { findQuantityFault } from '../../domain/investments/quantity';
import { findPayingAccount } from '../accounts/accounts';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { newReference } from '../reference';
import type { Services } from '../services';
import { sha256 } from '../sha256';
import { findTradedInstrument } from './instruments';
import { findOrder, type OwnedOrder } from './orders';
import { listPositions } from './positions';

interface Submission {
  customerId: string;
  idempotencyKey: string;
  body: OrderRequest;
}

async function checkedEstimate(
  db: Queries,
  { customerId, body }: Submission,
  today: Day,
) {
  const account = await findPayingAccount(db, customerId, body.accountId);
  const instrument = await findTradedInstrument(db, body.positionIsin, today);
  const quantityFault = findQuantityFault(
    instrument.instrumentType,
    body.quantity,
  );
  if (quantityFault) throw Problem.at('quantity', quantityFault);

  const positions = await listPositions(db, customerId);
  const held = positions.find(({ isin }) => isin === instrument.isin);
  const estimate = estimateOrder(instrument, body, today);
  const fault = findOrderFault(estimate, {
    spendableCents: spendableCents(account),
    sellableQuantity: held?.sellableQuantity ?? '0',
  });
  if (fault) throw Problem.at('quantity', fault.code, fault);
  return estimate;
}

const INSERT_ORDER = `
  insert into orders (customer_id, account_id, idempotency_key, request_hash, reference, isin, side,
    quantity, price, value_cents, accrued_cents, fee_cents, total_cents, limit_price, max_cents,
    settlement_date, created_at)
  values ($1, $2, $3, $4, $5, $6, $7, trim_scale($8), $9, $10, $11, $12, $13, $14, $15, $16, $17)
  on conflict do nothing returning id`;

/** The same key with the same request gives the same order, in whatever state it now is. */
export async function createOrder(
  services: Services,
  submission: Submission,
): Promise<OwnedOrder> {
  const { db, clock } = services;
  const { customerId, idempotencyKey, body } = submission;
  const requestHash = sha256(stableJson(body));
  const earlier = await db.first<{ id: string; requestHash: Buffer }>(
    'select id, request_hash from orders where customer_id = $1 and idempotency_key = $2',
    [customerId, idempotencyKey],
  );
  if (earlier) {
    if (!earlier.requestHash.equals(requestHash))
      throw new Problem('idempotencyConflict');
    return findOrder(db, customerId, earlier.id);
  }

  const now = clock.now();
  const estimate = await checkedEstimate(db, submission, romeDay(now));
  const created = await db.first<{ id: string }>(INSERT_ORDER, [
    customerId,
    body.accountId,
    idempotencyKey,
    requestHash,
    newReference(romeDay(now), 'ORD'),
    body.positionIsin,
    body.side,
    body.quantity,
    estimate.price,
    estimate.valueCents,
    estimate.accruedCents,
    estimate.feeCents,
    estimate.totalCents,
    estimate.limitPrice,
    estimate.maxCents,
    estimate.settlementDate,
    now,
  ]);
  // No row means that a twin request came first, or that the reference was taken.
  return created
    ? findOrder(db, customerId, created.id)
    : createOrder(services, submission);
}
