import { randomBytes } from 'node:crypto';
import type { Day } from '../domain/calendar/days';

// Crockford's alphabet, which has no letters that are misread over the phone.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Such as "LMP-270107-8K2QF4". Short enough to repeat now and then, so store it as unique. */
export function newReference(day: Day, prefix = 'LMP') {
  const suffix = [...randomBytes(6)]
    .map(byte => ALPHABET[byte % ALPHABET.length])
    .join('');
  return `${prefix}-${day.slice(2).replaceAll('-', '')}-${suffix}`;
}
