import type { OperationKind } from './operation';

export const FEE_CENTS: Record<OperationKind, number> = {
  transfer: 0,
  instantTransfer: 0,
  topUp: 0,
  f24: 0,
  mav: 0,
  rav: 0,
  riba: 0,
  arrowSlip: 50,
  cbill: 100,
  postalSlip: 150,
  vehicleTax: 150,
};
