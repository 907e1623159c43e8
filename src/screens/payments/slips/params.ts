import type { FormParams } from '../checkout/params';

export type SlipsParams = {
  Scan: undefined;
  Slip: FormParams;
};
