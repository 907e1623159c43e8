import fc from 'fast-check';
import type { Endpoint } from '../../domain/api/endpoint';
import type { AnyObjectSchema } from '../../domain/api/yup';
import type { LooseInput } from '../httpClient';

type Path = string[];

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const placesIn = (
  value: unknown,
  path: Path,
): { path: Path; value: unknown }[] => [
  { path, value },
  ...Object.entries(isContainer(value) ? value : {})
    .slice(0, Array.isArray(value) ? 2 : undefined)
    .flatMap(([key, item]) =>
      item === undefined ? [] : placesIn(item, [...path, key]),
    ),
];

function replaceAt(
  value: unknown,
  [key, ...rest]: Path,
  replacement: unknown,
): unknown {
  if (key === undefined) return replacement;
  const original = isContainer(value) ? value : {};
  return Object.assign(Array.isArray(value) ? [] : {}, original, {
    [key]: replaceAt(original[key], rest, replacement),
  });
}

const nested = (depth: number): unknown => (depth ? [nested(depth - 1)] : 1);

const withNul = fc
  .tuple(fc.string(), fc.string())
  .map(halves => halves.join('\0'));
const hugeNumbers = fc.constantFrom(1e18, -1e18, 1e30, Number.MAX_VALUE);
const impossibleDates = fc.constantFrom(
  '2027-02-30',
  '2027-13-01',
  '0000-00-00',
  '275760-09-13',
  '2027-02-30T25:61:00Z',
);

/** Values that no field holding `value` could rightly take. */
function wrongFor(value: unknown): fc.Arbitrary<unknown> {
  const wrongTypes = isContainer(value)
    ? [7, 'text', true]
    : [{ a: 1 }, [[], []]];
  return fc.oneof(
    withNul,
    fc.constantFrom<unknown>(...wrongTypes, '\ud800', { toString: 1 }),
    fc.integer({ min: 12, max: 2000 }).map(nested),
    ...(typeof value === 'number' ? [hugeNumbers] : []),
    ...(/^\d{4}-\d\d-\d\d/.test(String(value)) ? [impossibleDates] : []),
  );
}

const oddValues = fc.oneof(
  fc.constantFrom<unknown>(
    undefined,
    null,
    '',
    ' ',
    0,
    -1,
    0.5,
    2 ** 31,
    99_999_999_999,
    [],
    {},
    [null],
  ),
  fc.constantFrom(
    '1900-01-01',
    '2999-12-31',
    '2027-02-30T10:00:00Z',
    '0000-01-01T00:00:00Z',
  ),
  fc.constantFrom(
    '0',
    '-1',
    '1e9',
    '9'.repeat(30),
    'NaN',
    '__proto__',
    'constructor',
  ),
  fc.constantFrom(
    "'; --",
    '%_\\',
    '<a>&',
    '=1+1',
    '\r\nX: y',
    '😀'.repeat(40),
    'ﷺ'.repeat(60),
  ),
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2 }),
);

function spoil(
  endpoint: Endpoint,
  input: LooseInput,
  spoilers: {
    json(value: unknown): fc.Arbitrary<unknown>;
    text: fc.Arbitrary<unknown>;
  },
) {
  const queryFields = Object.keys(
    (endpoint.query as AnyObjectSchema | undefined)?.fields ?? {},
  );
  const inAddress = [
    ...Object.keys(input.params ?? {}).map(name => ['params', name]),
    ...queryFields.map(name => ['query', name]),
  ];
  const changes = [
    ...inAddress.map(path => ({ path, values: spoilers.text })),
    ...(endpoint.body ? placesIn(input.body, ['body']) : []).map(
      ({ path, value }) => ({
        path,
        values: spoilers.json(value),
      }),
    ),
  ];
  return changes.map(({ path, values }) =>
    values.map(value => replaceAt(input, path, value) as LooseInput),
  );
}

/** A good input with one part made wrong beyond doubt. */
export function malformedInputs(endpoint: Endpoint, input: LooseInput) {
  const text =
    typeof input.body === 'string' ? input.body : JSON.stringify(input.body);
  const cutShort = (whole: string) =>
    fc
      .integer({ min: 1, max: whole.length - 1 })
      .map(end => ({ ...input, body: whole.slice(0, end) }));
  return fc.oneof(
    ...spoil(endpoint, input, { json: wrongFor, text: withNul }),
    ...(text ? [cutShort(text)] : []),
  );
}

/** A good input with one part made strange, which a route may accept or refuse. */
export function oddInputs(endpoint: Endpoint, input: LooseInput) {
  const text = fc
    .oneof(oddValues, hugeNumbers, impossibleDates)
    .filter(value => !isContainer(value));
  if (!endpoint.consumes)
    return fc.oneof(...spoil(endpoint, input, { json: () => oddValues, text }));

  const parts = String(input.body).split(/(?<=>)([^<]+)/);
  return fc
    .tuple(
      fc.nat((parts.length - 3) / 2),
      fc.oneof(text, withNul, fc.constant('&#0;')),
    )
    .map(([index, value]) => ({
      body: parts.with(2 * index + 1, String(value)).join(''),
    }));
}
