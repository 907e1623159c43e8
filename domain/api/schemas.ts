import { isDay } from '../calendar/days';
import { MAX_AMOUNT_CENTS } from '../money/parseAmount';
import type { Parsed } from '../parsed';
import { compactCode, tidyText } from '../text';
import { array, number, object, string, type Schema } from './yup';

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 200;

// Each of these is required; add .optional() or .nullable() where a field is not.

export const id = () =>
  string()
    .required()
    .lowercase()
    .matches(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/);

export const oneOf = <const Value extends string>(values: readonly Value[]) =>
  string<Value>().required().oneOf(values);

/** Signed cents. Strict, so that "1.500" is never taken for a number. */
export const cents = () =>
  number()
    .strict()
    .required()
    .integer()
    .min(-MAX_AMOUNT_CENTS, 'amountTooLarge')
    .max(MAX_AMOUNT_CENTS, 'amountTooLarge');

export const positiveCents = () => cents().min(1, 'amountNotPositive');

export const day = () =>
  string()
    .required()
    .test({
      name: 'day',
      message: 'dateInvalid',
      skipAbsent: true,
      test: isDay,
    })
    .meta({ jsonSchema: { format: 'date' } });

const TIME_WITH_ZONE =
  /^T(?:[01]\d|2[0-3])(?::[0-5]\d){2}(?:\.\d{1,9})?(?:Z|[+-](?:0\d|1[0-4]):[0-5]\d)$/;

export const moment = () =>
  string()
    .required()
    .test({
      name: 'moment',
      message: 'dateInvalid',
      skipAbsent: true,
      test: text =>
        isDay(text.slice(0, 10)) && TIME_WITH_ZONE.test(text.slice(10)),
    })
    .meta({ jsonSchema: { format: 'date-time' } });

/** One line of a person's own words. */
export const line = (maxLength: number) =>
  string()
    .transform((value: unknown) =>
      typeof value === 'string' ? tidyText(value) : value,
    )
    .required()
    .max(maxLength);

/** Exactly so many digits, however they were spaced. */
export const digits = (count: number, error: string) =>
  string()
    .transform((value: unknown) =>
      typeof value === 'string' ? compactCode(value) : value,
    )
    .matches(new RegExp(`^\\d{${count}}$`), error);

/** Text that must pass a parser and is kept as typed. The parser's reason is the error. */
export const checkedBy = (parse: (text: string) => Parsed<unknown>) =>
  string()
    .required()
    .test('parses', (text, context) => {
      if (!text) return true;
      const parsed = parse(text);
      return parsed.ok || context.createError({ message: parsed.reason });
    });

/** Text that a parser turns into its clean form, such as an IBAN. */
export const parsedBy = (parse: (text: string) => Parsed<string>) =>
  checkedBy(parse).transform((value: unknown) => {
    const parsed = typeof value === 'string' ? parse(value) : undefined;
    return parsed?.ok ? parsed.value : value;
  });

/** A transform for an optional field, since many programs write null for what they leave out. */
export const nullAsAbsent = (value: unknown) => value ?? undefined;

export const idParams = object({ id: id() });

export const pageQuery = {
  cursor: string().max(200),
  limit: number().integer().min(1).max(MAX_PAGE_SIZE),
};

export const listOf = <Item>(item: Schema<Item>) =>
  object({ items: array(item).required(), nextCursor: string() });
