import type { F24 } from '../../domain/taxes/f24';
import { balanceCents, findSheetFault } from '../../domain/taxes/f24Sheet';
import { paidThrough } from '../gateways/paymentOrder';
import { Problem } from '../http/Problem';
import type { PaymentHandler } from '../payments/paymentHandler';

export const f24: PaymentHandler<F24> = {
  ...paidThrough('tax'),
  async prepare({ payload }) {
    const fault = findSheetFault(payload);
    if (fault) throw new Problem(fault);
    return { amountCents: balanceCents(payload.rows) };
  },
};
