import { NOTICE_REFUSALS, type Notice } from '../../domain/slips/notice';
import { spendQuota } from '../auth/quota';
import { askAboutNotice } from '../gateways/billers';
import { paidThrough } from '../gateways/paymentOrder';
import { Problem } from '../http/Problem';
import { isClaimed } from '../payments/operations';
import type { Draft, PaymentHandler } from '../payments/paymentHandler';
import type { Services } from '../services';

// An answer tells of somebody's debt, so codes cannot be tried in bulk.
const LOOKUPS = { name: 'noticeLookups', perMinute: 30 };

const claimOn = (notice: { id: string }) => `notice:${notice.id}`;

/** What the creditor says, unless the bank knows of a payment that is still on its way. */
export async function lookUpNotice(
  { customerId, kind, payload }: Pick<Draft, 'customerId' | 'kind' | 'payload'>,
  services: Services,
) {
  await spendQuota(services, customerId, LOOKUPS);
  const { status, notice } = await askAboutNotice(
    services.gateways.billers,
    kind,
    payload,
  );
  if (!notice) return { status: 'unknown' as const, notice };
  const isPaidHere = await isClaimed(services.db, claimOn(notice));
  return { status: isPaidHere ? ('paid' as const) : status, notice };
}

export async function prepareNotice(draft: Draft, services: Services) {
  const { status, notice } = await lookUpNotice(draft, services);
  if (status !== 'due') throw new Problem(NOTICE_REFUSALS[status]);
  const dueCents = notice.amountCents ?? draft.amountCents;
  if (dueCents !== draft.amountCents)
    throw new Problem('amountChanged', { dueCents });
  return { details: notice, claim: claimOn(notice) };
}

/** Stands for the look-up where the payer copies everything from the paper. */
export const typedNotice = (slip: {
  payeeName: string;
  reason: string;
}): Notice => ({
  payee: slip.payeeName,
  reason: slip.reason,
  dueDate: null,
  amountCents: null,
});

export const noticeHandler: PaymentHandler<object, Notice> = {
  ...paidThrough('billers'),
  prepare: prepareNotice,
};
