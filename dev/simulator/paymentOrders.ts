import { randomBytes } from 'node:crypto';
import type { OperationKind } from '../../domain/payments/operation';
import type { World } from './world';

export interface PaymentOrder {
  reference: string;
  kind: OperationKind;
  amountCents: number;
  payload: object;
  details: object;
}

/** Decides each order once. `collect` gives the reason for a refusal, or nothing. */
export function takePaymentOrders(
  world: World,
  gateway: 'billers' | 'tax',
  collect: (order: PaymentOrder) => string | undefined,
) {
  const answers = new Map<string | undefined, object>();

  function decide(order: PaymentOrder) {
    const reason = collect(order);
    if (reason) return { status: 'rejected', reason };
    const { reference, amountCents } = order;
    world.books.push({ gateway, reference, amountCents });
    return {
      status: 'executed',
      reference: randomBytes(7).toString('hex').toUpperCase(),
    };
  }

  world.gateways[gateway].post('/payments', (request, response) => {
    const key = request.get('Idempotency-Key');
    if (!answers.has(key))
      answers.set(key, decide(request.body as PaymentOrder));
    response.json(answers.get(key));
  });
}
