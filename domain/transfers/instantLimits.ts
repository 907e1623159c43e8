import { positiveCents } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { DAILY_CAP_CENTS, TRANSFER_CAP_CENTS } from '../payments/limits';

/** The customer's own limits on instant transfers. Null leaves only the bank's cap. */
export const instantLimitsSchema = object({
  perPaymentCents: positiveCents()
    .max(TRANSFER_CAP_CENTS, 'limitAboveCap')
    .nullable(),
  perDayCents: positiveCents().max(DAILY_CAP_CENTS, 'limitAboveCap').nullable(),
});
export type InstantLimits = InferType<typeof instantLimitsSchema>;

export const limitsInForce = (limits: InstantLimits) => ({
  perPaymentCents: limits.perPaymentCents ?? TRANSFER_CAP_CENTS,
  perDayCents: limits.perDayCents ?? DAILY_CAP_CENTS,
});

export function raisesLimit(current: InstantLimits, wanted: InstantLimits) {
  const before = limitsInForce(current);
  const after = limitsInForce(wanted);
  return (
    after.perPaymentCents > before.perPaymentCents ||
    after.perDayCents > before.perDayCents
  );
}

export function findInstantLimitBreach(
  {
    perPaymentCents,
    perDayCents,
    sentTodayCents,
  }: InstantLimits & { sentTodayCents: number },
  amountCents: number,
) {
  if (perPaymentCents !== null && amountCents > perPaymentCents) {
    return {
      code: 'instantLimitExceeded' as const,
      limitCents: perPaymentCents,
    };
  }
  if (perDayCents !== null && sentTodayCents + amountCents > perDayCents) {
    return {
      code: 'instantDailyLimitExceeded' as const,
      limitCents: perDayCents,
      remainingCents: Math.max(0, perDayCents - sentTodayCents),
    };
  }
  return undefined;
}
