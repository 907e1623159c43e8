import type { CardTerms } from '../../domain/products/creditCard';
import { smsAmount } from '../auth/approval';
import { cardPapers } from './papers/cardPapers';
import type { ProductHandler } from './productHandler';

/** The bank's card system issues an approved card, so no card number ever reaches this server. */
export const creditCard: ProductHandler<CardTerms> = {
  papers: cardPapers,
  describe: ({ params: { limitCents } }) => ({
    it: `carta di credito con plafond di ${smsAmount(limitCents, 'it')}`,
    en: `a credit card with a limit of ${smsAmount(limitCents, 'en')}`,
  }),
};
