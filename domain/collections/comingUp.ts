import type { Account } from '../accounts/account';
import { cents, day, id, oneOf } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { addDays, type Day } from '../calendar/days';
import { OPERATION_KINDS } from '../payments/operation';

export const upcomingPaymentSchema = object({
  /** The bill's id for a RiBa, which is not authorised yet; otherwise the operation's. */
  id: id(),
  kind: oneOf(OPERATION_KINDS),
  accountId: id(),
  payee: string().required(),
  description: string().required(),
  date: day(),
  /** With its fee. */
  amountCents: cents(),
});
export type UpcomingPayment = InferType<typeof upcomingPaymentSchema>;

/** A payment this close is shown on Home. */
export const NEAR_DAYS = 7;

export const nearPayments = (payments: UpcomingPayment[], today: Day) =>
  payments.filter(payment => payment.date <= addDays(today, NEAR_DAYS));

export const upcomingCents = (payments: UpcomingPayment[]) =>
  payments.reduce((sum, payment) => sum + payment.amountCents, 0);

export interface ProjectedPayment extends UpcomingPayment {
  account: Account;
  /** What its account would have left after it and all before it. */
  remainingCents: number;
  covered: boolean;
}

/** Takes the payments in date order, and assumes that nothing else comes in or goes out. */
export function projectBalances(
  payments: UpcomingPayment[],
  accounts: Account[],
) {
  const remaining = new Map<Account, number>();
  const projected = payments.flatMap((payment): ProjectedPayment[] => {
    const account = accounts.find(({ id }) => id === payment.accountId);
    if (!account) return [];
    const remainingCents =
      (remaining.get(account) ?? account.availableBalanceCents) -
      payment.amountCents;
    remaining.set(account, remainingCents);
    const covered = remainingCents + account.overdraftCents >= 0;
    return [{ ...payment, account, remainingCents, covered }];
  });
  return { payments: projected, remaining };
}
