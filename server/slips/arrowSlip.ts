import type { ArrowSlip } from '../../domain/slips/arrowSlip';
import type { Notice } from '../../domain/slips/notice';
import { paidThrough } from '../gateways/paymentOrder';
import type { PaymentHandler } from '../payments/paymentHandler';
import { typedNotice } from './notice';

export const arrowSlip: PaymentHandler<ArrowSlip, Notice> = {
  ...paidThrough('billers'),
  prepare: async ({ payload }) => ({
    details: typedNotice(payload),
    claim: `arrow:${payload.iban}:${payload.paymentCode}`,
  }),
};
