import { cents, id, oneOf } from '../api/schemas';
import { boolean, object, string, type InferType } from '../api/yup';
import type { Bilingual, Language } from '../language';

export const MAX_ACCOUNT_NAME_LENGTH = 30;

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
  customerId: id(),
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

const TYPE_NAMES: Record<AccountType, Bilingual> = {
  current: { it: 'Conto corrente', en: 'Current account' },
  timeDeposit: { it: 'Conto deposito', en: 'Time deposit' },
};

export const accountName = (
  account: Pick<Account, 'customName' | 'type'>,
  language: Language,
) => account.customName ?? TYPE_NAMES[account.type][language];

export const accountColour = (account: Pick<Account, 'colour' | 'type'>) =>
  account.colour ?? (account.type === 'current' ? 'blue' : 'amber');

export const shortIban = (iban: string) =>
  `${iban.slice(0, 2)}··\u00a0${iban.slice(-4)}`;
