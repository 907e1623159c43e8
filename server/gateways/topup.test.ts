import { expect, test } from 'vitest';
import { orderTopUp } from './topup';

const answering = answer => ({
  json: async (_call, schema) => schema.validateSync(answer),
});

test('a provider may write null for a field that does not apply', async () => {
  for (const answer of [
    { status: 'credited', reference: 'TIM1', reason: null },
    { status: 'refused', reference: null, reason: 'unknownNumber' },
  ]) {
    expect(await orderTopUp(answering(answer), {})).toEqual(answer);
  }
  await expect(
    orderTopUp(answering({ status: 'credited', reference: null }), {}),
  ).rejects.toThrow('required');
});
