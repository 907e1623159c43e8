import { applyRate, basisPoints, rounded, WHOLE, type Rate } from './rates';
import { taegOf } from './taeg';

export interface Loan {
  amountCents: number;
  months: number;
  tan: Rate;
  /** Fees and taxes charged on the day of the payout. */
  upfrontFeesCents: number;
  feePerInstalmentCents: number;
}

export interface Instalment {
  number: number;
  principalCents: number;
  interestCents: number;
  /** The debt left after it. */
  remainingCents: number;
}

export const sumOf = (
  schedule: Instalment[],
  part: 'principalCents' | 'interestCents',
) => schedule.reduce((sum, instalment) => sum + instalment[part], 0);

/** The French annuity, P·i / (1 − (1 + i)^−n), as one exact fraction. */
function levelInstalment({ amountCents, months, tan }: Loan) {
  const amount = BigInt(amountCents);
  const count = BigInt(months);
  const points = basisPoints(tan);
  if (points === 0n) return rounded(amount, count);

  const unit = 12n * WHOLE;
  const grown = (unit + points) ** count;
  return rounded(amount * points * grown, unit * (grown - unit ** count));
}

/**
 * The last instalment clears the debt, and its interest absorbs the rounding, so that all
 * are equal, as lenders publish them. With no interest to absorb it, the last one differs.
 */
function scheduleOf({ amountCents, months, tan }: Loan, levelCents: number) {
  const schedule: Instalment[] = [];
  let remainingCents = amountCents;
  for (let number = 1; number < months; number++) {
    const interestCents = applyRate(remainingCents, tan, 1, 12);
    const principalCents = levelCents - interestCents;
    remainingCents -= principalCents;
    schedule.push({ number, principalCents, interestCents, remainingCents });
  }
  schedule.push({
    number: months,
    principalCents: remainingCents,
    interestCents: basisPoints(tan)
      ? Math.max(levelCents - remainingCents, 0)
      : 0,
    remainingCents: 0,
  });
  return schedule;
}

export function quoteLoan(loan: Loan) {
  const { amountCents, months, upfrontFeesCents, feePerInstalmentCents } = loan;
  const instalmentCents = levelInstalment(loan);
  const schedule = scheduleOf(loan, instalmentCents);
  const interestCents = sumOf(schedule, 'interestCents');
  const feesCents = upfrontFeesCents + months * feePerInstalmentCents;
  const payments = schedule.map(
    each => each.principalCents + each.interestCents + feePerInstalmentCents,
  );
  return {
    ...loan,
    instalmentCents,
    schedule,
    interestCents,
    feesCents,
    totalDueCents: amountCents + interestCents + feesCents,
    taeg: taegOf(amountCents - upfrontFeesCents, payments),
  };
}

export type LoanQuote = ReturnType<typeof quoteLoan>;
