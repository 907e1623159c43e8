import type { Notice } from '../../domain/slips/notice';
import { isPremarked, type PostalSlip } from '../../domain/slips/postalSlip';
import { paidThrough } from '../gateways/paymentOrder';
import type { PaymentHandler } from '../payments/paymentHandler';
import { prepareNotice, typedNotice } from './notice';

export const postalSlip: PaymentHandler<PostalSlip, Notice> = {
  ...paidThrough('billers'),
  prepare: async (draft, services) =>
    isPremarked(draft.payload)
      ? prepareNotice(draft, services)
      : { details: typedNotice(draft.payload) },
};
