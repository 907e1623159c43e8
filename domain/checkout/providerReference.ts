import type { Language } from '../language';
import type { Fact } from '../fact';
import type { Operation } from '../payments/operation';

const OF_OPERATOR = { it: 'Rif. operatore', en: 'Operator’s ref.' };
const OF_OTHERS = { it: 'Codice di conferma', en: 'Confirmation code' };

/** The reference that whoever took the payment gave it, if any did. */
export const providerReferenceFacts = (
  { kind, providerReference }: Operation,
  language: Language,
): Fact[] =>
  providerReference
    ? [
        {
          label: (kind === 'topUp' ? OF_OPERATOR : OF_OTHERS)[language],
          value: providerReference,
        },
      ]
    : [];
