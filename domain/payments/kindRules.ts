import type { Category } from '../accounts/categories';
import type { Schema } from '../api/yup';
import type { Fact } from '../fact';
import type { Bilingual, Language } from '../language';
import type { Operation } from './operation';

type Described<Payload, Details> = Pick<
  Operation<Payload, Details>,
  'payload' | 'details' | 'amountCents' | 'executionDate'
>;

/** What the app and the server both need to know about one kind of payment. */
export interface KindRules<Payload = object, Details = object> {
  title: Bilingual;
  category: Category;
  payloadSchema: Pick<Schema<Payload>, 'validateSync' | 'describe'>;
  /** Whether it takes a future execution date. */
  schedulable?: boolean;
  /** Who is paid and for what. The SMS, the movement and every list show these. */
  summarise(
    payment: Described<Payload, Details>,
    language: Language,
  ): { payee: string; description: string };
  facts(payment: Operation<Payload, Details>, language: Language): Fact[];
  /** How the SMS and the biometric challenge name the payee, where a name is not enough. */
  challengePayee?(
    payment: Described<Payload, Details>,
    language: Language,
  ): string;
  /** Where the money goes, such as an IBAN or a phone number. */
  destination?(payload: Payload): string;
  /** The same amount to the same destination within this time draws a warning. */
  duplicateWindowMs?: number;
  /** What quick-repeat carries over. Absent where repeating makes no sense. */
  repeatable?(payload: Payload): Partial<Payload> | undefined;
  /** Each reason for which its gateway refuses, as a sentence with the next step. */
  reasons: Record<string, Bilingual>;
}
