import { id, positiveCents } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import type { Fact } from '../fact';
import { nearestWithin, rangeMisfit } from './amountRange';
import {
  quoteDeposit,
  termDays,
  WITHHOLDING_RATE,
  type DepositQuote,
} from './depositQuote';
import { choices, months, notBelow, offeredCents, rate } from './fields';
import {
  chosen,
  unlessOffered,
  type ProductRules,
  type Terms,
  type Voice,
} from './productRules';

export const depositConditionsSchema = object({
  minCents: offeredCents(),
  maxCents: notBelow('minCents', offeredCents()),
  durations: choices(object({ months: months(), rate: rate() }), 'months'),
});
export type DepositConditions = InferType<typeof depositConditionsSchema>;

export const depositParamsSchema = object({
  accountId: id(),
  amountCents: positiveCents(),
  months: months(),
});
type DepositParams = InferType<typeof depositParamsSchema>;

export type DepositTerms = Terms<DepositParams, DepositConditions>;

/** Where the simulator starts. */
export const exampleDeposit = ({
  minCents,
  maxCents,
  durations,
}: DepositConditions) => ({
  amountCents: nearestWithin(100_000, minCents, maxCents),
  months:
    (durations.find(each => each.months === 12) ?? durations[0])?.months ?? 0,
});

export const depositQuoteOf = ({
  params,
  conditions,
}: Terms<Omit<DepositParams, 'accountId'>, DepositConditions>) =>
  quoteDeposit({
    principalCents: params.amountCents,
    rate: chosen(conditions.durations, 'months', params.months).rate,
    days: termDays(params.months),
  });

/** From the gross interest down to what comes back. */
export const yieldFacts = (
  quote: DepositQuote,
  { say, money }: Voice,
): Fact[] => [
  {
    label: say('Interessi lordi', 'Gross interest'),
    value: money(quote.grossCents),
  },
  {
    label: say(
      `Ritenuta fiscale (${WITHHOLDING_RATE}%)`,
      `Tax withheld (${WITHHOLDING_RATE}%)`,
    ),
    value: money(-quote.withholdingCents),
  },
  {
    label: say('Interessi netti', 'Net interest'),
    value: money(quote.netCents),
  },
  {
    label: say('Imposta di bollo', 'Stamp duty'),
    value: money(-quote.stampDutyCents),
  },
  {
    label: say('Ricevi a scadenza', 'Paid at maturity'),
    value: money(quote.returnedCents),
    strong: true,
  },
];

export const timeDeposit: ProductRules<DepositTerms> = {
  name: { it: 'Conto deposito', en: 'Time deposit' },
  paramsSchema: depositParamsSchema,
  findMisfit: ({ params, conditions }) =>
    rangeMisfit(params.amountCents, conditions) ??
    unlessOffered(
      'months',
      conditions.durations.some(each => each.months === params.months),
    ),
  keyFacts(terms, voice) {
    const { say, money } = voice;
    const quote = depositQuoteOf(terms);
    const count = terms.params.months;
    return [
      {
        label: say('Somma vincolata', 'Amount deposited'),
        value: money(quote.principalCents),
      },
      {
        label: say('Durata', 'Term'),
        value: say(
          `${count} mesi (${quote.days} giorni)`,
          `${count} months (${quote.days} days)`,
        ),
      },
      {
        label: say('Tasso annuo lordo', 'Gross yearly rate'),
        value: voice.rate(quote.rate),
      },
      ...yieldFacts(quote, voice),
    ];
  },
};
