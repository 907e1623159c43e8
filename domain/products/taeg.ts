import { rateOf, rounded, WHOLE, type Rate } from './rates';

// Discount factors are fixed-point, fine enough that every phone and the server round alike.
const PRECISION_BITS = 48n;
const ONE = 1n << PRECISION_BITS;

/** The yearly rate at which monthly payments, the first a month away, are worth what was received. */
export function taegOf(receivedCents: number, paymentsCents: number[]): Rate {
  const received = BigInt(receivedCents) * ONE;
  const payments = paymentsCents.map(cents => BigInt(cents) * ONE);
  const presentValue = (discount: bigint) =>
    payments.reduceRight(
      (later, payment) => ((later + payment) * discount) >> PRECISION_BITS,
      0n,
    );

  let discount = 0n;
  for (let step = ONE / 2n; step > 0n; step /= 2n) {
    if (presentValue(discount + step) <= received) discount += step;
  }
  const yearly = discount ** 12n;
  return rateOf(rounded((ONE ** 12n - yearly) * WHOLE, yearly));
}
