import { addMonths, type Day } from '../calendar/days';
import type { OperationKind } from './operation';

export const TRANSFER_CAP_CENTS = 1_500_000;
export const DAILY_CAP_CENTS = 3_000_000;

export const isTransfer = (kind: OperationKind) =>
  kind === 'transfer' || kind === 'instantTransfer';

export const remainingTodayCents = (spentTodayCents: number) =>
  Math.max(0, DAILY_CAP_CENTS - spentTodayCents);

export interface LimitBreach {
  code: 'transferCapExceeded' | 'dailyCapExceeded' | 'insufficientFunds';
  limitCents?: number;
  remainingCents: number;
}

/** The first limit that a payment would break. */
export function findLimitBreach(payment: {
  kind: OperationKind;
  amountCents: number;
  feeCents: number;
  spentTodayCents: number;
  /** Left out for a future-dated payment, whose funds are checked on its day. */
  spendableCents?: number;
}): LimitBreach | undefined {
  const { kind, amountCents, feeCents, spendableCents } = payment;
  const remainingCents = remainingTodayCents(payment.spentTodayCents);
  if (isTransfer(kind) && amountCents > TRANSFER_CAP_CENTS) {
    return {
      code: 'transferCapExceeded',
      limitCents: TRANSFER_CAP_CENTS,
      remainingCents,
    };
  }
  if (amountCents > remainingCents) {
    return {
      code: 'dailyCapExceeded',
      limitCents: DAILY_CAP_CENTS,
      remainingCents,
    };
  }
  if (spendableCents !== undefined && amountCents + feeCents > spendableCents) {
    return {
      code: 'insufficientFunds',
      remainingCents: Math.max(0, spendableCents),
    };
  }
  return undefined;
}

export const lastExecutionDate = (today: Day) => addMonths(today, 12);

export function findDateFault(executionDate: Day, today: Day) {
  if (executionDate < today) return 'dateInPast';
  return executionDate > lastExecutionDate(today) ? 'dateTooFar' : undefined;
}
