import type { OperationKind } from '../../../../domain/payments/operation';

/** Opens a payment form, filled in from a scan, a saved payment or an earlier one. */
export interface FormParams {
  kind: OperationKind;
  prefill?: {
    payload: object;
    amountCents?: number;
    accountId?: string;
    quickRepeatId?: string;
  };
}

export type CheckoutParams = {
  Review: { operationId: string };
  Outcome: { operationId: string };
  Payments: undefined;
};
