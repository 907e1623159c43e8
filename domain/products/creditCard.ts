import { id, parsedBy, positiveCents } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { accept, refuse } from '../parsed';
import { foldText } from '../text';
import { choices, fee, meansFields, offeredCents, rate } from './fields';
import {
  chosen,
  unlessOffered,
  type ProductRules,
  type Terms,
} from './productRules';

export const MAX_CARD_NAME_LENGTH = 26;

/** A name as a card carries it. It has no digits, so a card number typed here is never stored. */
export function parseCardName(typed: string) {
  const name = foldText(typed).toUpperCase();
  if (name.length > MAX_CARD_NAME_LENGTH) return refuse('tooLong');
  return /^[A-Z][A-Z .'-]+$/.test(name)
    ? accept(name)
    : refuse('cardNameFormat');
}

export const cardConditionsSchema = object({
  limits: choices(
    object({ limitCents: offeredCents(), annualFeeCents: fee() }),
    'limitCents',
  ),
  cashAdvanceRate: rate(),
  foreignCurrencyRate: rate(),
});
export type CardConditions = InferType<typeof cardConditionsSchema>;

export const cardParamsSchema = object({
  accountId: id(),
  limitCents: positiveCents(),
  nameOnCard: parsedBy(parseCardName),
  ...meansFields,
});

export type CardTerms = Terms<
  InferType<typeof cardParamsSchema>,
  CardConditions
>;

export const creditCard: ProductRules<
  Terms<{ limitCents: number }, CardConditions>
> = {
  name: { it: 'Carta di credito', en: 'Credit card' },
  paramsSchema: cardParamsSchema,
  findMisfit: ({ params, conditions }) =>
    unlessOffered(
      'limitCents',
      conditions.limits.some(each => each.limitCents === params.limitCents),
    ),
  keyFacts({ params, conditions }, voice) {
    const { say, money } = voice;
    const limit = chosen(conditions.limits, 'limitCents', params.limitCents);
    return [
      {
        label: say('Plafond mensile', 'Monthly limit'),
        value: money(limit.limitCents),
      },
      {
        label: say('Rimborso', 'Repayment'),
        value: say('A saldo, senza interessi', 'In full, no interest'),
      },
      {
        label: say('Anticipo di contante', 'Cash advance fee'),
        value: voice.rate(conditions.cashAdvanceRate),
      },
      {
        label: say('Cambio valuta', 'Foreign currency fee'),
        value: voice.rate(conditions.foreignCurrencyRate),
      },
      {
        label: say('Quota annua', 'Annual fee'),
        value: money(limit.annualFeeCents),
        strong: true,
      },
    ];
  },
};
