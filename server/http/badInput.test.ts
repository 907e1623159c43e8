import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { paymentRequest } from '../../dev/testing/paymentRequests';
import { SAMPLE_CALLS } from '../../dev/testing/sampleCalls';
import { malformedInputs, oddInputs } from '../../dev/testing/spoiledInputs';
import { createOperation } from '../../domain/payments/api';
import { OPERATION_KINDS } from '../../domain/payments/operation';

const bank = bankForTests({ now: '2027-03-10T08:00:00Z' });

const creating = SAMPLE_CALLS.find(
  ({ endpoint }) => endpoint === createOperation,
);
const calls = [
  ...SAMPLE_CALLS.filter(({ endpoint }) =>
    ['params', 'query', 'body', 'consumes'].some(part => endpoint[part]),
  ),
  ...OPERATION_KINDS.map(kind => ({
    ...creating,
    name: `${creating.name} for ${kind}`,
    prepare: async scene => ({
      body: await paymentRequest(scene, scene.customer, kind),
    }),
  })),
];
const MALFORMED_PER_CALL = Math.ceil(10_000 / calls.length);
const ODD_PER_CALL = 25;

const underWay = () =>
  bank.db.run(
    "select from operations where status = 'pending' and funds <> 'untouched' union all select from orders where status = 'submitted'",
  );

/** Changes with any insert, update or delete, bar the count of attempts that rate limits keep. */
async function fingerprint() {
  const tables = await bank.db.all(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'quotas'",
  );
  return bank.db.all(
    tables
      .map(
        ({ tablename }) =>
          `select '${tablename}' as name, count(*), sum(xmin::text::bigint) from ${tablename}`,
      )
      .join(' union all ') + ' order by 1',
  );
}

test.each(calls)(
  '$name refuses malformed input and survives odd input',
  async ({ endpoint, prepare, send }) => {
    const scene = { ...bank, customer: await bank.newCustomer() };
    const good = await prepare(scene);
    const offenders = async (inputs, count, offends) => {
      const found = [];
      for (const input of fc.sample(inputs(endpoint, good), count)) {
        const { status } = await send(scene, input);
        if (offends(status))
          found.push(`${status} for ${JSON.stringify(input).slice(0, 900)}`);
      }
      return found.slice(0, 2);
    };

    await expect.poll(underWay).toBe(0);
    const before = await fingerprint();
    expect(
      await offenders(
        malformedInputs,
        MALFORMED_PER_CALL,
        status => status < 400 || status >= 500,
      ),
    ).toEqual([]);
    expect(await fingerprint()).toEqual(before);
    expect(
      await offenders(oddInputs, ODD_PER_CALL, status => status >= 500),
    ).toEqual([]);
  },
);

test('bodies and pages past their limits are refused', async () => {
  const anna = await bank.newCustomer();
  const statusOf = async (client, ...request) =>
    (await client.send(...request)).status;
  expect(
    await statusOf(anna, 'POST', '/v1/payee-checks', {
      name: 'a'.repeat(103_000),
    }),
  ).toBe(413);
  expect(
    await statusOf(bank.backoffice, 'POST', '/backoffice/v1/proposals', {
      title: 'a'.repeat(11e6),
    }),
  ).toBe(413);
  expect(await statusOf(anna, 'GET', '/v1/operations?limit=200')).toBe(200);
  expect(await statusOf(anna, 'GET', '/v1/operations?limit=201')).toBe(422);
});
