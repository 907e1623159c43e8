import type { FormParams } from '../checkout/params';

export type TopUpsParams = {
  TopUp: FormParams;
};
