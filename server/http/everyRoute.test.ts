import { beforeAll, expect, test } from 'vitest';
import { httpClient } from '../../dev/httpClient';
import { bankForTests } from '../../dev/testing/bankForTests';
import { SAMPLE_CALLS } from '../../dev/testing/sampleCalls';
import { IDLE_LIMIT_MS } from '../../domain/auth/rules';

const bank = bankForTests({ demo: true });
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

let lapsedCustomer;
beforeAll(async () => {
  lapsedCustomer = await bank.newCustomer();
  bank.clock.advance(IDLE_LIMIT_MS);
});

test('only signing in and published content need no token', () => {
  const open = SAMPLE_CALLS.filter(
    ({ endpoint }) => endpoint.access === 'public',
  );
  expect(open.map(({ name }) => name).sort()).toEqual([
    'GET /v1/article-images/:hash',
    'GET /v1/articles',
    'GET /v1/branches',
    'GET /v1/contacts',
    'GET /v1/loan-book',
    'GET /v1/service-notices',
    'POST /v1/auth/resend',
    'POST /v1/auth/sign-in',
    'POST /v1/auth/verify',
  ]);
  for (const { endpoint } of SAMPLE_CALLS) {
    expect(endpoint.path.startsWith('/backoffice/')).toBe(
      endpoint.access === 'backoffice',
    );
  }
});

test.each(SAMPLE_CALLS)(
  '$name serves its rightful caller alone',
  async ({ name, endpoint, prepare, send }) => {
    const scene = { ...bank, customer: await bank.newCustomer() };
    const input = await prepare(scene);
    const statusFor = async caller => (await send(scene, input, caller)).status;

    if (endpoint.access !== 'public') {
      const others = ['customer', 'backoffice', 'network'].filter(
        access => access !== endpoint.access,
      );
      const strangers = [
        bank.guest,
        lapsedCustomer,
        httpClient(bank.url, 'guess'),
      ];
      for (const caller of [
        ...strangers,
        ...others.map(access => scene[access]),
      ]) {
        expect(await statusFor(caller)).toBe(401);
      }
    }
    if (endpoint.access === 'customer' && JSON.stringify(input).match(UUID)) {
      // With no id in its path, a call names only a challenge or an account.
      const namesOnlyChallenge = !input.params && 'challengeId' in input.body;
      expect(await statusFor(await bank.newCustomer())).toBe(
        namesOnlyChallenge ? 409 : 404,
      );
    }

    const auditEntries = () =>
      bank.db.run('select from audit_events where action = $1', [name]);
    const audited = await auditEntries();
    const { status, body } = await send(scene, input);
    const answers = endpoint.response || endpoint.produces;
    expect(status, JSON.stringify(body).slice(0, 200)).toBe(
      answers ? (endpoint.status ?? 200) : 204,
    );
    endpoint.response?.validateSync(body, { strict: true });
    if (endpoint.access === 'backoffice' && endpoint.method !== 'GET') {
      expect(await auditEntries()).toBe(audited + 1);
    }
  },
);

test("a new customer's lists hold no id but their own, in a bank full of other people's", async () => {
  const customer = await bank.newCustomer();
  const lists = SAMPLE_CALLS.filter(
    ({ endpoint }) =>
      endpoint.access === 'customer' &&
      endpoint.method === 'GET' &&
      !endpoint.params,
  );
  const answers = await Promise.all(
    lists.map(({ send }) => send({ ...bank, customer }, {})),
  );
  const ids = JSON.stringify(answers.map(({ body }) => body)).match(UUID);
  expect(new Set(ids)).toEqual(new Set([customer.id, customer.accountId]));
});

test('the audit trail has sign-ins, authorisations and signatures', async () => {
  const events = await bank.db.all(
    "select distinct action from audit_events where action like '%approved%'",
  );
  expect(events.map(({ action }) => action.split(' ')[0])).toEqual(
    expect.arrayContaining(['signIn', 'payment', 'order', 'signature']),
  );
});
