import { randomUUID } from 'node:crypto';
import { placeHold } from '../../server/ledger/holds';
import type { TestBank } from './testBank';

/** Leaves a pending movement on an account, and gives its id. */
export async function holdFunds(
  bank: TestBank,
  accountId: string,
  amountCents: number,
) {
  const id = randomUUID();
  await placeHold(bank.db, {
    id,
    accountId,
    amountCents,
    at: bank.clock.now(),
    counterparty: 'Cascina Verde',
    description: 'Cassetta di novità',
    category: 'transfers',
  });
  return id;
}
