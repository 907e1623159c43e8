import type { Account } from '../accounts/account';
import { cents, day, oneOf } from '../api/schemas';
import { array, number, object, type InferType } from '../api/yup';
import { apportion } from '../money/apportion';

export const SECTORS = [
  'socialCooperation',
  'renewableEnergy',
  'organicFarming',
  'culture',
  'internationalCooperation',
  'environment',
] as const;
export type Sector = (typeof SECTORS)[number];

/** What is split for a guest, or for a customer with nothing deposited. */
export const EXAMPLE_DEPOSIT_CENTS = 10_000;

const MAX_SECTOR_CENTS = 1e14;
const MAX_SECTOR_LOANS = 1e8;

const sectorLendingSchema = object({
  sector: oneOf(SECTORS),
  lentCents: cents().min(0).max(MAX_SECTOR_CENTS),
  loanCount: number()
    .strict()
    .required()
    .integer()
    .min(0)
    .max(MAX_SECTOR_LOANS),
}).required();

export const loanBookSchema = object({
  asOf: day(),
  sectors: array(sectorLendingSchema).required().length(SECTORS.length),
});
export type LoanBook = InferType<typeof loanBookSchema>;

export const isComplete = ({ sectors }: LoanBook) =>
  new Set(sectors.map(({ sector }) => sector)).size === SECTORS.length &&
  sectors.some(({ lentCents }) => lentCents > 0);

/** An overdrawn account is a loan, and takes nothing away from what is deposited in the others. */
export const depositCentsOf = (
  accounts: Pick<Account, 'accountingBalanceCents'>[],
) =>
  accounts.reduce(
    (sum, account) => sum + Math.max(0, account.accountingBalanceCents),
    0,
  );

/** Largest sector first. The shares add up to the deposit exactly. */
export const splitDeposit = (depositCents: number, { sectors }: LoanBook) =>
  apportion(
    depositCents,
    [...sectors].sort((a, b) => b.lentCents - a.lentCents),
    ({ lentCents }) => lentCents,
  ).map(({ item, share }) => ({ ...item, shareCents: share }));
