import { line } from './schemas';
import { object } from './yup';

/** A line that the bank publishes in both languages. */
export const bilingual = (maxLength: number) =>
  object({ it: line(maxLength), en: line(maxLength) }).required();
