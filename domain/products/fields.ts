import { cents, oneOf, positiveCents } from '../api/schemas';
import { array, number, string, type Schema } from '../api/yup';
import type { Bilingual } from '../language';

export const MIN_MONTHS = 3;
export const MAX_MONTHS = 120;
const MAX_OFFER_CENTS = 1_000_000_000;
const MAX_FEE_CENTS = 20_000;
const MAX_CHOICES = 12;

/** From "0" to "19.99". */
export const rate = () =>
  string()
    .required()
    .matches(/^1?\d(?:\.\d\d?)?$/);

export const fee = () => cents().min(0).max(MAX_FEE_CENTS);

export const offeredCents = () => positiveCents().max(MAX_OFFER_CENTS);

export const months = () =>
  number().strict().required().integer().min(MIN_MONTHS).max(MAX_MONTHS);

/** The top of a range, which may not lie below the field that holds its bottom. */
export const notBelow = (bottom: string, top: ReturnType<typeof months>) =>
  top.test(
    'range',
    'tooSmall',
    (value, { parent }) => !(value < parent[bottom]),
  );

/** What an offer lets the customer choose among, each choice once. */
export const choices = <Entry>(
  entry: Schema<Entry>,
  key: keyof NonNullable<Entry>,
) =>
  array(entry)
    .required()
    .min(1)
    .max(MAX_CHOICES)
    .test({
      name: 'distinct',
      message: 'invalid',
      skipAbsent: true,
      test: entries =>
        new Set(entries.map(each => each?.[key])).size === entries.length,
    });

export const EMPLOYMENTS = [
  'permanent',
  'fixedTerm',
  'selfEmployed',
  'retired',
  'other',
] as const;
export type Employment = (typeof EMPLOYMENTS)[number];

export const EMPLOYMENT_NAMES: Record<Employment, Bilingual> = {
  permanent: { it: 'Tempo indeterminato', en: 'Permanent employee' },
  fixedTerm: { it: 'Tempo determinato', en: 'Fixed-term employee' },
  selfEmployed: { it: 'Lavoro autonomo', en: 'Self-employed' },
  retired: { it: 'In pensione', en: 'Retired' },
  other: { it: 'Altro', en: 'Other' },
};

/** What a customer declares when asking for credit. */
export const meansFields = {
  employment: oneOf(EMPLOYMENTS),
  monthlyIncomeCents: positiveCents(),
};

export interface Means {
  employment: Employment;
  monthlyIncomeCents: number;
}
