import { randomUUID } from 'node:crypto';
import type { Queries } from '../database/database';
import { tryHold } from './holds';
import { post, type CustomerLeg, type Leg, type Posting } from './post';

interface Debit extends Omit<Posting, 'legs' | 'holdId'> {
  movement: Omit<CustomerLeg, 'amountCents'>;
  credits: Leg[];
}

/** Takes the sum of the credits from an account. Gives false if its funds are short. */
export async function debitIfCovered(
  tx: Queries,
  { movement, credits, ...posting }: Debit,
) {
  const amountCents = credits.reduce((sum, leg) => sum + leg.amountCents, 0);
  const hold = { ...movement, id: randomUUID(), amountCents, at: posting.at };
  if (!(await tryHold(tx, hold))) return false;

  await post(tx, {
    ...posting,
    holdId: hold.id,
    legs: [{ ...movement, amountCents: -amountCents }, ...credits],
  });
  return true;
}
