import type { FormParams } from '../checkout/params';

export type TaxesParams = {
  F24: FormParams;
  VehicleTax: FormParams;
};
