import type { FormParams } from '../checkout/params';
import type { Paper } from './papers';

export type SlipsParams = {
  Scan: Pick<FormParams, 'accountId'> | undefined;
  Slip: FormParams & { paper?: Paper };
};
