import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blocksOf } from './articleText';
import { depositCentsOf, SECTORS, splitDeposit } from './loanBook';

test('a deposit is split to the cent, the largest sector first', () => {
  const lending = fc.array(fc.integer({ min: 1, max: 1e14 }), {
    minLength: 6,
    maxLength: 6,
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e11 }),
      lending,
      (depositCents, lent) => {
        const sectors = SECTORS.map((sector, index) => ({
          sector,
          lentCents: lent[index],
        }));
        const shares = splitDeposit(depositCents, { sectors }).map(
          ({ shareCents }) => shareCents,
        );
        expect(shares.reduce((a, b) => a + b)).toBe(depositCents);
        expect(shares).toEqual([...shares].sort((a, b) => b - a));
      },
    ),
  );
});

test('an overdrawn account does not count against deposits', () => {
  const accounts = [30_000, -5000, 1].map(accountingBalanceCents => ({
    accountingBalanceCents,
  }));
  expect(depositCentsOf(accounts)).toBe(30_001);
});

test('a body divides at blank lines, however they were saved, and markup stays text', () => {
  expect(
    blocksOf('\r\nOne\r\nline.\r\n \r\n## Two\n\n\n> Three\n\n<b>##4</b>'),
  ).toEqual([
    { kind: 'paragraph', text: 'One line.' },
    { kind: 'heading', text: 'Two' },
    { kind: 'quote', text: 'Three' },
    { kind: 'paragraph', text: '<b>##4</b>' },
  ]);
});
