import type { Leg } from '../ledger/post';

const CATEGORIES = {
  loans: 'loans',
  interest: 'income',
  fees: 'fees',
  withheldTax: 'taxes',
} as const;

type Line = [
  bankAccount: keyof typeof CATEGORIES,
  creditCents: number,
  description: string,
];

/** For each line, a movement on the customer's account and its opposite on one of the bank's. */
export const legsWithBank = (accountId: string, lines: Line[]) =>
  lines.flatMap(([bankAccount, amountCents, description]): Leg[] => [
    { accountId, amountCents, description, category: CATEGORIES[bankAccount] },
    { bankAccount, amountCents: -amountCents },
  ]);
