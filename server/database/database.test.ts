import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { packed } from './packed';

const bank = bankForTests();

test('look-ups asked together share a connection, and one that fails spoils no other', async () => {
  const divide = by =>
    bank.db.lookUps.find('select 12 / $1 as share, pg_backend_pid() as pid', [
      by,
    ]);
  const [first, failed, last] = await Promise.allSettled([3, 0, 4].map(divide));

  expect(failed.reason.message).toBe('division by zero');
  expect(first.value.share).toBe(4);
  expect(last.value).toEqual({ share: 3, pid: first.value.pid });
  expect(await divide(6)).toMatchObject({ share: 2 });
});

test('packed columns give the same row as plain ones', async () => {
  const columns = 'payee, amount_cents, settled_at, due_date, hidden, payload';
  const read = (selected, values) =>
    bank.db.find(
      `select ${selected}, 1 as attempts
       from (values ($1::text, $2::bigint, $3::timestamptz, $3::date, $4::boolean, $5::jsonb))
         sample (${columns})`,
      values,
    );
  const rows = fc.tuple(
    ...[
      fc.string({ unit: 'grapheme' }),
      fc.maxSafeInteger(),
      fc.date({ min: new Date(0), max: new Date('2999'), noInvalidDate: true }),
      fc.boolean(),
      fc.record({ purpose: fc.string() }),
    ].map(value => fc.option(value)),
  );

  await fc.assert(
    fc.asyncProperty(rows, async values => {
      expect(await read(packed('sample', columns), values)).toStrictEqual(
        await read(columns, values),
      );
    }),
  );
});
