import type { FormParams } from '../checkout/params';

export type TransfersParams = {
  Transfer: FormParams;
  PaymentLimits: undefined;
};
