import { oneOf } from '../../domain/api/schemas';
import { object, string } from '../../domain/api/yup';
import type { Gateway } from './gateway';

export interface TopUpOrder {
  id: string;
  operator: string;
  phone: string;
  amountCents: number;
}

const answerSchema = object({
  status: oneOf(['credited', 'refused', 'processing']),
  reference: string()
    .max(64)
    .nullable()
    .when('status', { is: 'credited', then: schema => schema.required() }),
  reason: string().max(64).notRequired(),
});

/** Sending an order again asks about it: the gateway delivers each id once. */
export const orderTopUp = (gateway: Gateway, order: TopUpOrder) =>
  gateway.json(
    { path: '/top-ups', body: order, idempotencyKey: order.id },
    answerSchema,
  );
