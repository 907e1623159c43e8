import type { Language } from '../../domain/language';
import type { Leg } from './post';

const FEE = { it: 'Commissione', en: 'Fee' };

interface Fee {
  accountId: string;
  feeCents: number;
  chargedFor: string;
  operationId?: string;
}

/** A fee is a movement of its own, as on any Italian statement. */
export const feeLegs = (
  { accountId, feeCents, chargedFor, operationId }: Fee,
  language: Language,
): Leg[] => [
  {
    accountId,
    amountCents: -feeCents,
    description: `${FEE[language]} · ${chargedFor}`,
    category: 'fees',
    operationId,
  },
  { bankAccount: 'fees', amountCents: feeCents },
];
