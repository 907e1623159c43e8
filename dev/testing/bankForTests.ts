import { afterAll, beforeAll, expect } from 'vitest';
import { findBreaches } from '../../server/findBreaches';
import { startTestBank, type TestBank, type TestBankOptions } from './testBank';

/** One bank for the tests of a file. Whatever they do, its books must balance afterwards. */
export function bankForTests(options?: TestBankOptions) {
  const bank = {} as TestBank;
  beforeAll(async () => void Object.assign(bank, await startTestBank(options)));
  afterAll(async () => {
    const breaches = await findBreaches(bank.db, bank.clock.now()).finally(
      bank.stop,
    );
    expect(breaches).toEqual([]);
  });
  return bank;
}
