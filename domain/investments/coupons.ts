import Big from 'big.js';
import { addMonths, daysBetween, type Day } from '../calendar/days';
import { toCents } from './decimal';
import type { BondTerms } from './instrument';

/** The coupon dates around `day`, counted back from maturity. A matured bond has none. */
export function couponPeriod(bond: BondTerms, day: Day) {
  if (day >= bond.maturityDate) return undefined;
  const couponDate = (periodsBack: number) =>
    addMonths(bond.maturityDate, (-periodsBack * 12) / bond.couponsPerYear);
  let periodsBack = 1;
  while (couponDate(periodsBack) > day) periodsBack += 1;
  return { from: couponDate(periodsBack), to: couponDate(periodsBack - 1) };
}

/** What the buyer owes the seller for the running coupon: actual days over actual days. */
export function accruedInterestCents(
  bond: BondTerms,
  nominal: string,
  settlementDate: Day,
) {
  const period = couponPeriod(bond, settlementDate);
  if (!period) return 0;
  return toCents(
    Big(nominal)
      .times(bond.couponRate)
      .times(daysBetween(period.from, settlementDate))
      .div(100 * bond.couponsPerYear * daysBetween(period.from, period.to)),
  );
}
