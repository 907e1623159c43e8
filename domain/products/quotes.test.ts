import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { quoteDeposit, termDays } from './depositQuote';
import { MAX_MONTHS, MIN_MONTHS } from './fields';
import { quoteLoan, sumOf } from './loanQuote';
import { SMALLEST_LOAN_CENTS } from './personalLoan';
import { basisPoints, formatRate, rateOf } from './rates';
import { taegOf } from './taeg';

const NO_FEES = { upfrontFeesCents: 0, feePerInstalmentCents: 0 };

const anyRate = fc.integer({ min: 0, max: 1999 }).map(rateOf);
const anyLoan = fc.record({
  amountCents: fc.oneof(
    fc.integer({ min: SMALLEST_LOAN_CENTS, max: 100_000 }),
    fc.integer({ min: SMALLEST_LOAN_CENTS, max: 1_000_000_000 }),
  ),
  months: fc.integer({ min: MIN_MONTHS, max: MAX_MONTHS }),
  tan: anyRate,
  upfrontFeesCents: fc.integer({ min: 0, max: 20_000 }),
  feePerInstalmentCents: fc.integer({ min: 0, max: 500 }),
});

const paymentsOf = quote =>
  quote.schedule.map(
    each =>
      each.principalCents + each.interestCents + quote.feePerInstalmentCents,
  );

test('a rate reads the same however many decimals it is written with', () => {
  expect(['6', '6.5', '6.05', '0'].map(basisPoints)).toEqual([
    600n,
    650n,
    605n,
    0n,
  ]);
  expect(formatRate('6.5', 'it')).toBe('6,50%');
});

describe('a loan', () => {
  test.each([
    [200_000, 24, '9.58', 9190, '10.01', 220_560],
    [150_000, 30, '0', 5000, '0.00', 150_000],
  ])(
    "of %i cents over %i months at %s matches the lender's published example",
    (amountCents, months, tan, instalmentCents, taeg, totalDueCents) => {
      expect(quoteLoan({ amountCents, months, tan, ...NO_FEES })).toMatchObject(
        { instalmentCents, taeg, totalDueCents },
      );
    },
  );

  test("has the published TAEG for a lender's published payments", () => {
    expect(taegOf(877_761, Array(36).fill(26_500))).toBe('5.63');
  });

  test('counts fees in the TAEG and the total, and not in the instalment', () => {
    const loan = { amountCents: 1_000_000, months: 60, tan: '6.00' };
    expect(quoteLoan({ ...loan, ...NO_FEES })).toMatchObject({
      instalmentCents: 19_333,
      taeg: '6.17',
      totalDueCents: 1_159_980,
    });
    expect(
      quoteLoan({
        ...loan,
        upfrontFeesCents: 12_500,
        feePerInstalmentCents: 150,
      }),
    ).toMatchObject({
      instalmentCents: 19_333,
      taeg: '7.07',
      totalDueCents: 1_181_480,
    });
  });

  test('takes its TAEG from what is really paid, a larger last instalment included', () => {
    const quote = quoteLoan({
      amountCents: 100_000,
      months: 12,
      tan: '0',
      upfrontFeesCents: 5000,
      feePerInstalmentCents: 0,
    });
    expect(paymentsOf(quote)).toEqual([...Array(11).fill(8333), 8337]);
    expect(quote.taeg).toBe('10.01');
  });

  test('repays exactly its amount, and costs exactly its total', () => {
    fc.assert(
      fc.property(anyLoan, loan => {
        const quote = quoteLoan(loan);
        const paid = paymentsOf(quote).reduce((sum, cents) => sum + cents);
        expect(sumOf(quote.schedule, 'principalCents')).toBe(loan.amountCents);
        expect(paid + loan.upfrontFeesCents).toBe(quote.totalDueCents);
        expect(quote.schedule).toHaveLength(loan.months);
        expect(
          quote.schedule.filter(
            each => each.principalCents <= 0 || each.interestCents < 0,
          ),
        ).toEqual([]);
      }),
    );
  });

  test('at zero rate never charges a cent of interest', () => {
    fc.assert(
      fc.property(anyLoan, loan => {
        expect(quoteLoan({ ...loan, ...NO_FEES, tan: '0' })).toMatchObject({
          totalDueCents: loan.amountCents,
          taeg: '0.00',
        });
      }),
    );
  });

  test('agrees with the textbook formulas in floating point', () => {
    fc.assert(
      fc.property(anyLoan, loan => {
        const quote = quoteLoan(loan);
        const i = Number(loan.tan) / 1200;
        const annuity = i
          ? (loan.amountCents * i) / (1 - (1 + i) ** -loan.months)
          : loan.amountCents / loan.months;
        expect(Math.abs(quote.instalmentCents - annuity)).toBeLessThan(0.52);

        const worthAt = percent =>
          paymentsOf(quote).reduce(
            (sum, cents, k) =>
              sum + cents / (1 + percent / 100) ** ((k + 1) / 12),
            0,
          );
        const received = loan.amountCents - loan.upfrontFeesCents;
        expect(worthAt(Number(quote.taeg) - 0.00501)).toBeGreaterThan(received);
        expect(worthAt(Number(quote.taeg) + 0.00501)).toBeLessThan(received);
      }),
    );
  });
});

describe('a deposit', () => {
  test('matches a published example, gross and net', () => {
    expect(
      quoteDeposit({ principalCents: 1_000_000, rate: '1.30', days: 365 }),
    ).toMatchObject({
      grossCents: 13_000,
      netCents: 9620,
      stampDutyCents: 2000,
      returnedCents: 1_007_620,
    });
  });

  test('rounds half a cent up', () => {
    expect(
      quoteDeposit({ principalCents: 100_050, rate: '1', days: 365 }),
    ).toMatchObject({ grossCents: 1001, withholdingCents: 260 });
  });

  test('runs for a fixed number of days', () => {
    expect([3, 6, 12, 36].map(termDays)).toEqual([91, 183, 365, 1095]);
  });

  test('gives every cent to the customer or to the tax office', () => {
    const anyDeposit = fc.record({
      principalCents: fc.integer({ min: 1, max: 1_000_000_000 }),
      rate: anyRate,
      days: fc.integer({ min: 1, max: 3650 }),
    });
    fc.assert(
      fc.property(anyDeposit, deposit => {
        const quote = quoteDeposit(deposit);
        const interest =
          (deposit.principalCents * Number(deposit.rate) * deposit.days) /
          36_500;
        expect(Math.abs(quote.grossCents - interest)).toBeLessThan(0.501);
        expect(
          quote.returnedCents + quote.withholdingCents + quote.stampDutyCents,
        ).toBe(deposit.principalCents + quote.grossCents);
      }),
    );
  });
});
