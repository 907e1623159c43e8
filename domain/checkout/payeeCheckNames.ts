import type { Bilingual } from '../language';
import type { VopResult } from '../payments/operation';

export const PAYEE_CHECK_NAMES: Record<VopResult, Bilingual> = {
  match: { it: 'Nome e IBAN corrispondono', en: 'Name and IBAN match' },
  closeMatch: {
    it: 'Nome simile, ma non uguale',
    en: 'Similar name, not the same',
  },
  noMatch: {
    it: 'Nome e IBAN non corrispondono',
    en: 'Name and IBAN do not match',
  },
  unavailable: { it: 'Nome non verificato', en: 'Name not verified' },
};
