import fc from 'fast-check';
import { expect, test } from 'vitest';
import { apportion } from './apportion';

const shares = (total, weights) =>
  apportion(total, weights, weight => weight).map(({ share }) => share);

test('what is left over goes to the largest remainders, the earlier one on a tie', () => {
  expect(shares(100, [1, 1, 1])).toEqual([34, 33, 33]);
  expect(shares(10, [14, 27, 59])).toEqual([1, 3, 6]);
  expect(shares(7, [0, 0])).toEqual([0, 0]);
});

test('shares add up exactly, each less than one away from its proportion', () => {
  const large = fc.integer({ min: 0, max: 1e14 });
  fc.assert(
    fc.property(
      large,
      fc.array(large, { minLength: 1, maxLength: 8 }),
      (total, weights) => {
        const totalWeight = BigInt(weights.reduce((a, b) => a + b));
        fc.pre(totalWeight > 0n);
        const result = shares(total, weights);
        expect(result.reduce((a, b) => a + b)).toBe(total);
        result.forEach((share, index) => {
          const gap =
            BigInt(share) * totalWeight -
            BigInt(total) * BigInt(weights[index]);
          expect(gap < 0n ? -gap : gap).toBeLessThan(totalWeight);
        });
      },
    ),
  );
});
