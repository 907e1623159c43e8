import { isErrorCode, type ErrorCode } from '../../domain/api/errorCodes';
import { ValidationError, type Schema } from '../../domain/api/yup';
import { Problem } from './Problem';

const MAX_DEPTH = 10;
const MAX_ITEMS = 5000;

/** PostgreSQL stores neither NUL nor half a surrogate pair, and yup walks all it is given. */
function isWellFormed(value: unknown, depth = 0): boolean {
  if (typeof value === 'string')
    return value.isWellFormed() && !value.includes('\0');
  if (typeof value !== 'object' || value === null) return true;
  const entries = Object.entries(value);
  return (
    depth < MAX_DEPTH &&
    entries.length <= MAX_ITEMS &&
    entries.every(
      ([key, item]) =>
        !(key in Object.prototype) &&
        isWellFormed(key) &&
        isWellFormed(item, depth + 1),
    )
  );
}

/** Gives the clean value, or refuses with a code for each wrong field under `root`. */
export function validate<Value>(
  schema: Pick<Schema<Value>, 'validateSync'>,
  value: unknown,
  root?: string,
): Value {
  if (!isWellFormed(value)) throw new Problem('malformedRequest');
  try {
    return schema.validateSync(value, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    // yup's own transforms, such as trim, throw when an object stands where text should.
    if (!ValidationError.isError(error)) throw new Problem('malformedRequest');
    const fields: Record<string, ErrorCode> = {};
    for (const { path, message } of error.inner) {
      const field = [root, path].filter(Boolean).join('.');
      fields[field] ??= isErrorCode(message) ? message : 'invalid';
    }
    throw new Problem('validationFailed', { fields });
  }
}
