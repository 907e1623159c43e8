import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar/days';
import { accruedInterestCents, couponPeriod } from './coupons';
import { amountsAt, estimateOrder, isTraded } from './estimate';
import { INSTRUMENT_TYPES } from './instrument';
import { allocationOf, averagePrice, gainOf, valueCentsOf } from './position';

const bond = { couponRate: '4', couponsPerYear: 2, maturityDate: '2035-04-30' };
const scaled = (max, places) =>
  fc.integer({ min: 1, max }).map(count =>
    Big(count)
      .div(10 ** places)
      .toFixed(),
  );
const prices = scaled(999_999_999, 6);
const quantities = scaled(99_999_999, 3);
const types = fc.constantFrom(...INSTRUMENT_TYPES);

describe('value', () => {
  test('a bond is worth a percentage of its nominal', () => {
    expect(
      valueCentsOf('govBond', { quantity: '3000', price: '101.237' }),
    ).toBe(303_711);
  });

  test('half a cent goes up where a float would lose it', () => {
    expect(valueCentsOf('fund', { quantity: '1', price: '1.005' })).toBe(101);
  });

  test('gain is measured on what was paid', () => {
    expect(gainOf({ costCents: 30_000, valueCents: 29_000 })).toEqual({
      cents: -1000,
      percent: -3.33,
    });
    expect(gainOf({ costCents: 0, valueCents: 0 })).toEqual({
      cents: 0,
      percent: 0,
    });
  });

  test('an average price lies between its two prices and keeps the cost', () => {
    const lots = fc.record({ quantity: quantities, price: prices });
    fc.assert(
      fc.property(lots, lots, (held, added) => {
        const average = Big(averagePrice(held, added));
        expect(
          average.cmp(held.price) * average.cmp(added.price),
        ).toBeLessThanOrEqual(0);
        const units = Big(held.quantity).plus(added.quantity);
        const paid = Big(held.quantity)
          .times(held.price)
          .plus(Big(added.quantity).times(added.price));
        expect(
          average.times(units).minus(paid).abs().lte(units.times('0.0000005')),
        ).toBe(true);
      }),
    );
  });

  test('the allocation joins positions of a class and adds up to 100', () => {
    const held = ['bankShare', 'fund', 'govBond', 'fund', 'fund', 'fund'].map(
      instrumentType => ({ instrumentType, valueCents: 100, costCents: 100 }),
    );
    expect(allocationOf(held)).toEqual([
      { type: 'fund', percent: 67 },
      { type: 'govBond', percent: 17 },
      { type: 'bankShare', percent: 16 },
    ]);
  });
});

describe('accrued interest', () => {
  test('is the days run over the days in the coupon period', () => {
    // 73 of the 182 days from 30 October, on a coupon of 100 EUR.
    expect(accruedInterestCents(bond, '5000', '2027-01-11')).toBe(4011);
    expect(accruedInterestCents(bond, '5000', '2027-04-30')).toBe(0);
    expect(accruedInterestCents(bond, '5000', '2035-05-02')).toBe(0);
  });

  test('a coupon on the 31st falls on the last day of a shorter month', () => {
    expect(
      couponPeriod({ ...bond, maturityDate: '2030-08-31' }, '2028-03-01'),
    ).toEqual({ from: '2028-02-29', to: '2028-08-31' });
  });

  test('grows every day until the coupon, and never reaches it', () => {
    fc.assert(
      fc.property(fc.nat(2900), offset => {
        const day = addDays('2027-01-01', offset);
        const [today, tomorrow] = [day, addDays(day, 1)].map(each =>
          accruedInterestCents(bond, '10000', each),
        );
        expect(today).toBeLessThan(20_000);
        expect(tomorrow > today).toBe(
          addDays(day, 1) !== couponPeriod(bond, day).to,
        );
      }),
    );
  });
});

describe('an estimate', () => {
  const btp = { instrumentType: 'govBond', lastPrice: '98.45', bond };

  test('of a bond purchase adds interest to the settlement date, the fee and the margin', () => {
    expect(
      estimateOrder(btp, { side: 'buy', quantity: '5000' }, '2027-01-07'),
    ).toMatchObject({
      settlementDate: '2027-01-11',
      valueCents: 492_250,
      accruedCents: 4011,
      feeCents: 985,
      totalCents: 497_246,
      limitPrice: '100.419',
      maxCents: 507_110,
    });
  });

  test('of a sale takes the fee off and holds no money', () => {
    expect(
      estimateOrder(btp, { side: 'sell', quantity: '5000' }, '2027-01-07'),
    ).toMatchObject({ totalCents: 495_276, maxCents: null });
  });

  test('covers a fill at any price up to its limit', () => {
    fc.assert(
      fc.property(
        types,
        quantities,
        prices,
        fc.nat(1000),
        (instrumentType, quantity, lastPrice, discount) => {
          const estimate = estimateOrder(
            { instrumentType, lastPrice, bond: null },
            { side: 'buy', quantity },
            '2027-01-07',
          );
          const price = Big(estimate.limitPrice)
            .times(1000 - discount)
            .div(1000)
            .toFixed();
          expect(amountsAt(estimate, price).totalCents).toBeLessThanOrEqual(
            estimate.maxCents,
          );
          expect(estimate.totalCents).toBeLessThanOrEqual(estimate.maxCents);
        },
      ),
    );
  });

  test('never makes a seller pay', () => {
    fc.assert(
      fc.property(
        types,
        quantities,
        prices,
        (instrumentType, quantity, price) => {
          expect(
            amountsAt(
              { instrumentType, side: 'sell', quantity, accruedCents: 0 },
              price,
            ).totalCents,
          ).toBeGreaterThanOrEqual(0);
        },
      ),
    );
  });

  test('a bond stops trading once it would settle at maturity', () => {
    const maturing = {
      tradable: true,
      bond: { ...bond, maturityDate: '2027-01-12' },
    };
    expect(isTraded(maturing, '2027-01-07')).toBe(true);
    expect(isTraded(maturing, '2027-01-08')).toBe(false);
  });
});
