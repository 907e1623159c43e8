import { scriptedServer } from '../../../dev/testing/app/scriptedServer';
import { startStore } from '../../../dev/testing/app/startStore';
import { PROBE_GAP_MS } from '../connectionWatch';
import { MAX_KEPT_ANSWERS, MAX_KEPT_CHARACTERS } from '../keptAnswers';
import { selectOnline } from '../reducers/connection';
import { sessionEnded } from '../reducers/session';
import { api, call, moneyMoved, pages } from './api';

const { endpoints } = api.injectEndpoints({
  endpoints: build => ({
    story: build.query(
      call(
        { method: 'GET', path: '/stories/:id', access: 'public' },
        { keep: true },
      ),
    ),
    rows: build.infiniteQuery(
      pages(
        { method: 'GET', path: '/rows', access: 'customer' },
        { keep: true },
      ),
    ),
    pay: build.mutation({
      ...call({ method: 'POST', path: '/pay/:id', access: 'customer' }),
      invalidatesTags: ['Money'],
    }),
    file: build.mutation(
      call({
        method: 'GET',
        path: '/file',
        access: 'customer',
        produces: 'application/pdf',
      }),
    ),
  }),
});

const pass = ms => jest.advanceTimersByTimeAsync(ms);

let server;
let app;
const run = (name, ...input) =>
  app.dispatch(endpoints[name].initiate(...input));
const online = () => selectOnline(app.getState());
const setBalance = cents =>
  (server.answers['/v1/accounts'] = { data: { items: [cents] } });

beforeEach(() => {
  jest.useFakeTimers();
  server = scriptedServer();
  setBalance(10_000);
  app = startStore();
  app.signIn();
});
afterEach(() => jest.clearAllTimers());

test('a payment carries its path, body, key and token, and refreshes the balances', async () => {
  await app.loadAccounts();
  setBalance(6000);
  await run('pay', {
    params: { id: 'a/b' },
    body: { amountCents: 4000 },
    idempotencyKey: 'key',
  });
  await pass(0);

  expect(server.callsTo('/pay/a%2Fb')).toMatchObject([
    {
      data: '{"amountCents":4000}',
      headers: { 'Idempotency-Key': 'key', Authorization: 'Bearer token' },
    },
  ]);
  expect(app.accounts().data.items).toEqual([6000]);
});

test.each([
  [
    {
      status: 422,
      data: { title: 'No', status: 422, code: 'wrongCode', triesLeft: 2 },
    },
    { code: 'wrongCode', triesLeft: 2 },
  ],
  [
    { status: 409, data: { code: 'fromANewerServer' } },
    { code: 'internalError' },
  ],
  [{ status: 502, data: '<h1>Bad gateway</h1>' }, { code: 'offline' }],
  [{ status: 200, data: '<h1>Log in to this Wi-Fi</h1>' }, { code: 'offline' }],
])('the answer %j is the failure %j', async (answer, failure) => {
  server.answers['/v1/accounts'] = answer;
  expect((await app.loadAccounts()).error).toEqual(failure);
});

test('a slow call times out at 15 seconds, and a live server stays online', async () => {
  server.answers['/v1/accounts'].afterMs = 60_000;
  app.loadAccounts();
  await pass(14_999);
  expect(app.accounts().isLoading).toBe(true);
  await pass(1);
  expect(app.accounts().error).toEqual({ code: 'timeout' });
  await pass(PROBE_GAP_MS * 3);
  expect(server.callsTo('/health/live')).toHaveLength(1);
  expect(online()).toBe(true);
});

test('an unreachable server is offline, and its return refreshes the screen', async () => {
  await app.loadAccounts();
  server.down = true;
  await app.loadAccounts();
  await pass(PROBE_GAP_MS * 2);
  expect(online()).toBe(false);
  expect(app.accounts().data.items).toEqual([10_000]);

  server.down = false;
  setBalance(12_000);
  await pass(PROBE_GAP_MS);
  expect(online()).toBe(true);
  expect(app.accounts().data.items).toEqual([12_000]);
});

test('an answer dropped from memory comes back from the vault with its own time', async () => {
  const screen = app.loadAccounts();
  const { fulfilledTimeStamp } = await screen;
  screen.unsubscribe();
  app.dispatch(moneyMoved());
  await pass(90_000);
  expect(app.accounts().data).toBeUndefined();

  server.down = true;
  expect(await app.loadAccounts()).toMatchObject({
    data: { items: [10_000] },
    error: { code: 'offline' },
    fulfilledTimeStamp,
  });
});

test('pages follow the cursor, and only the first is kept', async () => {
  const input = { query: { limit: 1 } };
  server.answers['/rows'] = { data: { items: ['a'], nextCursor: 'after-a' } };
  await run('rows', input);
  server.answers['/rows'] = { data: { items: ['b'] } };
  const { data, hasNextPage } = await run('rows', input, {
    direction: 'forward',
  });
  expect(data.pages.flatMap(page => page.items)).toEqual(['a', 'b']);
  expect(hasNextPage).toBe(false);
  expect(server.callsTo('/rows').map(({ params }) => params)).toEqual([
    { limit: 1 },
    { limit: 1, cursor: 'after-a' },
  ]);

  const restored = endpoints.rows.select(input)(
    startStore(app.device).getState(),
  );
  expect(restored.data.pages).toEqual([
    { items: ['a'], nextCursor: 'after-a' },
  ]);
});

test('public content is read with no token and outlives Sign out, within bounds', async () => {
  const read = (id, text = 'Once') => {
    server.answers[`/stories/${id}`] = { data: { text } };
    return run('story', { params: { id } });
  };
  for (let id = 0; id <= MAX_KEPT_ANSWERS; id++) await read(id);
  await read('huge', 'x'.repeat(MAX_KEPT_CHARACTERS));
  expect(server.callsTo('/stories/1')[0].headers.Authorization).toBeUndefined();

  app.dispatch(sessionEnded('signedOut'));
  server.down = true;
  expect((await read(1)).data).toEqual({ text: 'Once' });
  expect((await read(0)).data).toBeUndefined();
  expect((await read('huge')).data).toBeUndefined();
});

test('a file arrives as base64, and its refusal as a failure', async () => {
  const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index * 7);
  server.answers['/file'] = { data: bytes.buffer };
  expect((await run('file')).data).toEqual({
    mediaType: 'application/pdf',
    base64: Buffer.from(bytes).toString('base64'),
  });

  server.answers['/file'] = {
    status: 404,
    data: Uint8Array.from(Buffer.from('{"code":"notFound"}')).buffer,
  };
  expect((await run('file')).error).toEqual({ code: 'notFound' });
});
