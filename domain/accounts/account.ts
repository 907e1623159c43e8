import { cents, id, oneOf } from '../api/schemas';
import { boolean, object, string, type InferType } from '../api/yup';

export const ACCOUNT_TYPES = ['current', 'timeDeposit'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const ACCOUNT_COLOURS = [
  'blue',
  'teal',
  'amber',
  'violet',
  'coral',
  'green',
] as const;
export type AccountColour = (typeof ACCOUNT_COLOURS)[number];

export const accountSchema = object({
  id: id(),
  iban: string().required(),
  type: oneOf(ACCOUNT_TYPES),
  customName: string().defined().nullable(),
  colour: oneOf(ACCOUNT_COLOURS).nullable(),
  hidden: boolean().required(),
  availableBalanceCents: cents(),
  accountingBalanceCents: cents(),
  overdraftCents: cents(),
  currency: oneOf(['EUR']),
});
export type Account = InferType<typeof accountSchema>;

export const canPayFrom = (account: Pick<Account, 'type'>) =>
  account.type === 'current';

export const spendableCents = (
  account: Pick<Account, 'availableBalanceCents' | 'overdraftCents'>,
) => account.availableBalanceCents + account.overdraftCents;
