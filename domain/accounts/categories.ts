import type { Bilingual } from '../language';
import { foldText } from '../text';

export const CATEGORIES = [
  'income',
  'transfers',
  'groceries',
  'dining',
  'shopping',
  'housing',
  'utilities',
  'phone',
  'transport',
  'health',
  'leisure',
  'donations',
  'bills',
  'taxes',
  'cash',
  'savings',
  'loans',
  'fees',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, Bilingual> = {
  income: { it: 'Entrate', en: 'Income' },
  transfers: { it: 'Bonifici', en: 'Transfers' },
  groceries: { it: 'Spesa', en: 'Groceries' },
  dining: { it: 'Bar e ristoranti', en: 'Eating out' },
  shopping: { it: 'Acquisti', en: 'Shopping' },
  housing: { it: 'Abitazione', en: 'Housing' },
  utilities: { it: 'Utenze', en: 'Utilities' },
  phone: { it: 'Telefonia', en: 'Phone' },
  transport: { it: 'Trasporti', en: 'Transport' },
  health: { it: 'Salute', en: 'Health' },
  leisure: { it: 'Tempo libero', en: 'Leisure' },
  donations: { it: 'Donazioni', en: 'Donations' },
  bills: { it: 'Bollettini e avvisi', en: 'Bills' },
  taxes: { it: 'Tasse', en: 'Taxes' },
  cash: { it: 'Contanti', en: 'Cash' },
  savings: { it: 'Risparmio', en: 'Savings' },
  loans: { it: 'Prestiti', en: 'Loans' },
  fees: { it: 'Commissioni', en: 'Fees' },
  other: { it: 'Altro', en: 'Other' },
};

const BY_NAME = new Map(
  CATEGORIES.flatMap(category =>
    [category, ...Object.values(CATEGORY_NAMES[category])].map(name => [
      foldText(name),
      category,
    ]),
  ),
);

/** By its id or by its name in either language. */
export const categoryNamed = (name: string) => BY_NAME.get(foldText(name));
