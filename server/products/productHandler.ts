import type { Bilingual, Language } from '../../domain/language';
import type { Voice } from '../../domain/products/productRules';
import type { Queries } from '../database/database';
import type { Services } from '../services';
import type { Subject } from '../signatures/documents';
import type { Paper, Parties } from './papers/paper';

/** An application, as its own product sees it. */
export type Applied<Terms> = Terms &
  Subject & { reference: string; language: Language; signedAt: string | null };

/** What one product adds to the steps that all applications share. */
export interface ProductHandler<Terms> {
  /** The pre-contract documents and the contract, in reading order. */
  papers(terms: Terms, parties: Parties, voice: Voice): Paper[];
  /** Completes "your application for …" in the SMS. */
  describe(terms: Terms): Bilingual;
  /** What must be available on the linked account, and is held there from signing. */
  fundsNeeded?(terms: Terms): { accountId: string; amountCents: number };
  /** Runs once, with the decision. Gives the id of any account that it opened. */
  onApproved?(
    tx: Queries,
    application: Applied<Terms>,
    bank: Pick<Services, 'settings' | 'clock'>,
  ): Promise<string | void>;
}
