import { id, oneOf, positiveCents } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import type { Bilingual } from '../language';
import { nearestWithin, rangeMisfit } from './amountRange';
import {
  choices,
  fee,
  meansFields,
  months,
  notBelow,
  offeredCents,
  rate,
} from './fields';
import { quoteLoan } from './loanQuote';
import {
  chosen,
  unlessOffered,
  type ProductRules,
  type Terms,
} from './productRules';

/** Above any upfront fees, and large enough that rounding never outgrows an instalment. */
export const SMALLEST_LOAN_CENTS = 50_000;

const PURPOSES = ['personal', 'home', 'energy', 'education'] as const;

export const PURPOSE_NAMES: Record<(typeof PURPOSES)[number], Bilingual> = {
  personal: { it: 'Spese personali', en: 'Personal needs' },
  home: { it: 'Lavori in casa', en: 'Home repairs' },
  energy: { it: 'Energia pulita', en: 'Clean energy' },
  education: { it: 'Studio', en: 'Education' },
};

export const loanConditionsSchema = object({
  minCents: offeredCents().min(SMALLEST_LOAN_CENTS),
  maxCents: notBelow('minCents', offeredCents()),
  minMonths: months(),
  maxMonths: notBelow('minMonths', months()),
  purposes: choices(
    object({ purpose: oneOf(PURPOSES), tan: rate() }),
    'purpose',
  ),
  setUpFeeCents: fee(),
  stampDutyCents: fee(),
  feePerInstalmentCents: fee(),
});
export type LoanConditions = InferType<typeof loanConditionsSchema>;

export const loanParamsSchema = object({
  accountId: id(),
  amountCents: positiveCents(),
  months: months(),
  purpose: oneOf(PURPOSES),
  ...meansFields,
});
type LoanParams = InferType<typeof loanParamsSchema>;

export type LoanTerms = Terms<LoanParams, LoanConditions>;

/** As much of the terms as the figures depend on. */
export type LoanSimulation = Terms<
  Pick<LoanParams, 'amountCents' | 'months' | 'purpose'>,
  LoanConditions
>;

export const offersMonths = (
  { minMonths, maxMonths }: LoanConditions,
  count: number,
) => count >= minMonths && count <= maxMonths;

/** The representative example of the product's page, and where the simulator starts. */
export const exampleLoan = (conditions: LoanConditions): LoanSimulation => ({
  conditions,
  params: {
    amountCents: nearestWithin(
      800_000,
      conditions.minCents,
      conditions.maxCents,
    ),
    months: nearestWithin(48, conditions.minMonths, conditions.maxMonths),
    purpose: conditions.purposes[0]?.purpose ?? 'personal',
  },
});

export const loanQuoteOf = ({ params, conditions }: LoanSimulation) =>
  quoteLoan({
    amountCents: params.amountCents,
    months: params.months,
    tan: chosen(conditions.purposes, 'purpose', params.purpose).tan,
    upfrontFeesCents: conditions.setUpFeeCents + conditions.stampDutyCents,
    feePerInstalmentCents: conditions.feePerInstalmentCents,
  });

export const personalLoan: ProductRules<LoanSimulation> = {
  name: { it: 'Prestito personale', en: 'Personal loan' },
  paramsSchema: loanParamsSchema,
  findMisfit: ({ params, conditions }) =>
    rangeMisfit(params.amountCents, conditions) ??
    unlessOffered('months', offersMonths(conditions, params.months)) ??
    unlessOffered(
      'purpose',
      conditions.purposes.some(each => each.purpose === params.purpose),
    ),
  keyFacts(terms, voice) {
    const { say, money, language } = voice;
    const quote = loanQuoteOf(terms);
    return [
      { label: say('Importo', 'Amount'), value: money(quote.amountCents) },
      {
        label: say('Finalità', 'Purpose'),
        value: PURPOSE_NAMES[terms.params.purpose][language],
      },
      {
        label: say('Durata', 'Term'),
        value: say(`${quote.months} mesi`, `${quote.months} months`),
      },
      {
        label: say('Rata mensile', 'Monthly instalment'),
        value: money(quote.instalmentCents),
      },
      {
        label: say('TAN fisso', 'Fixed rate (TAN)'),
        value: voice.rate(quote.tan),
      },
      {
        label: say('Interessi', 'Interest'),
        value: money(quote.interestCents),
      },
      {
        label: say('Spese e imposte', 'Fees and taxes'),
        value: money(quote.feesCents),
      },
      {
        label: say('TAEG', 'APR (TAEG)'),
        value: voice.rate(quote.taeg),
        strong: true,
      },
      {
        label: say('Totale dovuto', 'Total due'),
        value: money(quote.totalDueCents),
        strong: true,
      },
    ];
  },
};
