import { day, line, oneOf } from '../api/schemas';
import { number, object, type InferType } from '../api/yup';
import { MAX_AMOUNT_CENTS } from '../money/parseAmount';
import { CATEGORIES } from './categories';

export const MAX_SEARCH_LENGTH = 140;

export const DIRECTIONS = ['in', 'out'] as const;

const size = () =>
  number().integer().min(0).max(MAX_AMOUNT_CENTS, 'amountTooLarge');

export const isReversed = <Bound>(low?: Bound, high?: Bound) =>
  low != null && high != null && low > high;

/** Every part narrows the list. Amounts go by size, whatever the sign. */
export const movementFilterSchema = object({
  search: line(MAX_SEARCH_LENGTH).notRequired().nonNullable(),
  from: day().optional(),
  to: day()
    .optional()
    .test(
      'order',
      'periodReversed',
      (to, { parent }) => !isReversed(parent.from, to),
    ),
  minCents: size(),
  maxCents: size().test(
    'order',
    'amountRangeReversed',
    (max, { parent }) => !isReversed(parent.minCents, max),
  ),
  direction: oneOf(DIRECTIONS).optional(),
  category: oneOf(CATEGORIES).optional(),
  status: oneOf(['pending', 'booked']).optional(),
});
export type MovementFilter = InferType<typeof movementFilterSchema>;

/** Whether it leaves out some of the movements between its dates. */
export const picksWithinPeriod = ({ from, to, ...rest }: MovementFilter) =>
  Object.values(rest).some(part => part !== undefined && part !== '');

export const isFiltered = (filter: MovementFilter) =>
  Boolean(filter.from ?? filter.to) || picksWithinPeriod(filter);
