import { cents, day, id, oneOf } from '../api/schemas';
import { array, object, type InferType } from '../api/yup';

/** From the most cautious to the boldest. */
export const PENSION_LINES = [
  'guaranteed',
  'prudent',
  'balanced',
  'growth',
] as const;

/** The member, the employer, and the severance pay (TFR) set aside. */
export const CONTRIBUTION_SOURCES = [
  'memberCents',
  'employerCents',
  'severanceCents',
] as const;

const MAX_VALUATIONS = 600;

export const pensionStatementSchema = object({
  line: oneOf(PENSION_LINES),
  joinedOn: day(),
  valuedOn: day(),
  balanceCents: cents().min(0),
  contributions: object({
    memberCents: cents().min(0),
    employerCents: cents().min(0),
    severanceCents: cents().min(0),
  }).required(),
  /** Earlier valuations, for the chart. */
  history: array(
    object({ day: day(), balanceCents: cents().min(0) }).required(),
  )
    .required()
    .max(MAX_VALUATIONS),
});
export type PensionStatement = InferType<typeof pensionStatementSchema>;

export const pensionFundSchema = pensionStatementSchema.shape({
  customerId: id(),
  contributionsCents: cents(),
});
export type PensionFund = InferType<typeof pensionFundSchema>;

/** Adds the contributions up, and makes the history run in order to the latest valuation. */
export const pensionFundOf = (
  customerId: string,
  statement: PensionStatement,
): PensionFund => ({
  ...statement,
  customerId,
  contributionsCents: CONTRIBUTION_SOURCES.reduce(
    (sum, source) => sum + statement.contributions[source],
    0,
  ),
  history: [
    ...statement.history
      .filter(valuation => valuation.day < statement.valuedOn)
      .sort((a, b) => a.day.localeCompare(b.day)),
    { day: statement.valuedOn, balanceCents: statement.balanceCents },
  ],
});
