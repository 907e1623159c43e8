import { expect, test, vi } from 'vitest';
import { batched } from './batched';

test('questions asked together share a read, and each gets its own answer', async () => {
  const read = vi.fn(async keys => keys.map(key => key.toUpperCase()));
  const ask = batched(read);

  expect(await Promise.all(['a', 'b', 'a'].map(ask))).toEqual(['A', 'B', 'A']);
  expect(await ask('a')).toBe('A');
  expect(read.mock.calls).toEqual([[['a', 'b', 'a']], [['a']]]);
});

test('a failed read fails only those who shared it', async () => {
  const read = vi
    .fn(async keys => keys)
    .mockRejectedValueOnce(new Error('away'));
  const ask = batched(read);

  const shared = await Promise.allSettled([ask(1), ask(2)]);
  expect(shared.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await ask(3)).toBe(3);
});
