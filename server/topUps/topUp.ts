import type { Operator } from '../../domain/topUps/operator';
import {
  CUTS_CENTS,
  type TopUpDetails,
  type TopUpPayload,
} from '../../domain/topUps/topUp';
import type { Queries } from '../database/database';
import { orderTopUp } from '../gateways/topup';
import { Problem } from '../http/Problem';
import type { PaymentHandler } from '../payments/paymentHandler';

const REMEMBER_NUMBER = `
  insert into top_up_numbers (customer_id, phone, operator, amount_cents, topped_up_at)
  values ($1, $2, $3, $4, $5)
  on conflict (customer_id, phone) do update
    set operator = $3, amount_cents = $4, topped_up_at = $5
    where top_up_numbers.topped_up_at <= $5`;

async function findWorkingOperator(db: Queries, id: string) {
  const operator = await db.first<Operator>(
    'select id, name, in_service from phone_operators where id = $1',
    [id],
  );
  if (!operator) throw Problem.at('payload.operator', 'operatorUnknown');
  if (!operator.inService)
    throw Problem.at('payload.operator', 'operatorOutOfService');
  return operator;
}

export const topUp: PaymentHandler<TopUpPayload, TopUpDetails> = {
  settlementAccount: 'topup',

  async prepare({ customerId, amountCents, payload }, { db }) {
    if (!CUTS_CENTS.includes(amountCents))
      throw Problem.at('amountCents', 'cutNotOffered');
    const operator = await findWorkingOperator(db, payload.operator);
    const known = await db.first<{ name: string | null }>(
      'select name from top_up_numbers where customer_id = $1 and phone = $2',
      [customerId, payload.phone],
    );
    return {
      details: { operatorName: operator.name, numberName: known?.name ?? null },
    };
  },

  async onAuthorised(tx, { payload }) {
    await findWorkingOperator(tx, payload.operator);
  },

  async dispatch({ id, payload, amountCents }, { gateways }) {
    const { status, reference, reason } = await orderTopUp(gateways.topup, {
      id,
      ...payload,
      amountCents,
    });
    if (status === 'processing') return { status: 'pending' };
    return status === 'credited'
      ? { status: 'executed', providerReference: reference }
      : { status: 'rejected', reason: reason ?? 'other' };
  },

  // A refused top-up is not remembered, or its wrong operator would come back.
  async onEnded(
    tx,
    { status, customerId, payload, amountCents, authorisedAt },
  ) {
    if (status !== 'executed') return;
    await tx.run(REMEMBER_NUMBER, [
      customerId,
      payload.phone,
      payload.operator,
      amountCents,
      authorisedAt,
    ]);
  },
};
