import type { FormParams } from '../checkout/params';
import type { Paper } from './papers';

export type SlipsParams = {
  Scan: undefined;
  Slip: FormParams & { paper?: Paper };
};
