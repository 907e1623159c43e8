import type { OperationRequest } from '../../../../domain/payments/api';
import type { PayeeCheck } from '../../../../domain/transfers/api';
import type { InstantLimits } from '../../../../domain/transfers/instantLimits';
import type { TransferPayload } from '../../../../domain/transfers/transfer';
import type { FormParams } from '../checkout/params';

export type TransfersParams = {
  /** `suggestedName` is set from the payee check, when the customer takes it. */
  Transfer: FormParams & { suggestedName?: string };
  PayeeCheck: {
    request: Omit<OperationRequest, 'payload'> & { payload: TransferPayload };
    check: PayeeCheck;
    draftName: string;
    formKey: string;
  };
  PaymentLimits: undefined;
  RaiseLimits: { limits: InstantLimits };
};
