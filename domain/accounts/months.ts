import { cents, day, oneOf } from '../api/schemas';
import { array, object, type InferType } from '../api/yup';
import { addDays, addMonths, type Day } from '../calendar/days';
import { CATEGORIES } from './categories';

export const MONTHS_PER_PAGE = 6;

export const monthSummarySchema = object({
  /** The month's first day. */
  month: day(),
  inCents: cents(),
  outCents: cents(),
  /** Largest first. It adds up to `outCents`. */
  spending: array(
    object({ category: oneOf(CATEGORIES), amountCents: cents() }),
  ).required(),
});
export type MonthSummary = InferType<typeof monthSummarySchema>;

export const startOfMonth = (within: Day): Day => `${within.slice(0, 8)}01`;

export function wholeMonth(within: Day) {
  const from = startOfMonth(within);
  return { from, to: addDays(addMonths(from, 1), -1) };
}
