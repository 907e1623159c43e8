import { expect, test } from 'vitest';
import { projectBalances } from './comingUp';

test('each account runs down on its own, and its overdraft counts as cover', () => {
  const home = {
    id: 'home',
    availableBalanceCents: 1_000,
    overdraftCents: 500,
  };
  const work = { id: 'work', availableBalanceCents: 300, overdraftCents: 0 };
  const { payments, remaining } = projectBalances(
    [
      { accountId: 'home', amountCents: 1_500 },
      { accountId: 'work', amountCents: 100 },
      { accountId: 'home', amountCents: 1 },
    ],
    [home, work],
  );
  expect(payments).toMatchObject([
    { remainingCents: -500, covered: true },
    { remainingCents: 200, covered: true },
    { remainingCents: -501, covered: false },
  ]);
  expect([...remaining]).toEqual([
    [home, -501],
    [work, 200],
  ]);
});
