import { line, oneOf } from '../../domain/api/schemas';
import { object } from '../../domain/api/yup';
import type { PaymentHandler } from '../payments/paymentHandler';

const answerSchema = object({
  status: oneOf(['executed', 'rejected', 'pending']),
  reference: line(70).notRequired(),
  reason: line(70).notRequired(),
});

/** How a kind of payment reaches the billers or the tax agency, which take the same order. */
export const paidThrough = (
  gateway: 'billers' | 'tax',
): Pick<PaymentHandler, 'settlementAccount' | 'dispatch'> => ({
  settlementAccount: gateway,
  async dispatch(operation, { gateways }) {
    const { reference, kind, amountCents, executionDate, payload, details } =
      operation;
    const { status, ...answer } = await gateways[gateway].json(
      {
        path: '/payments',
        idempotencyKey: operation.id,
        body: {
          reference,
          kind,
          amountCents,
          executionDate,
          payer: operation.payer,
          payload,
          details,
        },
      },
      answerSchema,
    );
    if (status === 'executed')
      return { status, providerReference: answer.reference };
    if (status === 'rejected')
      return { status, reason: answer.reason ?? 'other' };
    return { status };
  },
});
