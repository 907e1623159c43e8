import type { Day } from '../../../../domain/calendar/days';
import type { OperationKind } from '../../../../domain/payments/operation';

export interface Prefill {
  payload: object;
  amountCents?: number;
  executionDate?: Day;
  accountId?: string;
}

/** Opens a payment form, filled in from a scan, a saved payment or an earlier one. */
export interface FormParams {
  kind: OperationKind;
  prefill?: Prefill;
  /** The account to start on, unless the prefill or a half-typed payment has its own. */
  accountId?: string;
}

export type CheckoutParams = {
  Review: { operationId: string; draftName: string };
  Outcome: { operationId: string; afterReview?: boolean };
  Payments: undefined;
};
