import fc from 'fast-check';
import { scriptedServer } from '../../dev/testing/app/scriptedServer';
import { startStore } from '../../dev/testing/app/startStore';
import { IDLE_LIMIT_MS, SESSION_LIMIT_MS } from '../../domain/auth/rules';
import { END_WARNING_MS, KEEP_ALIVE_GAP_MS, noteActivity } from './idleWatch';

const pass = ms => jest.advanceTimersByTimeAsync(ms);
/** Time goes by and no timer fires, as in a suspended app. */
const sleepThrough = ms => jest.setSystemTime(Date.now() + ms);

let server;
let app;
const session = () => app.getState().session;
const keepAlives = () =>
  server.callsTo('/v1/auth/keep-alive').map(call => call.at);
const touch = () => app.dispatch(noteActivity());

function signIn() {
  jest.clearAllTimers();
  server = scriptedServer();
  app = startStore();
  app.signIn();
}

beforeEach(() => {
  jest.useFakeTimers();
  signIn();
});

test('it warns, then signs out at five minutes, however much the app polls', async () => {
  const deadline = Date.now() + IDLE_LIMIT_MS;
  setInterval(app.loadAccounts, 20_000);
  await pass(IDLE_LIMIT_MS - END_WARNING_MS - 1);
  expect(session().comingEnd).toBeNull();
  await pass(END_WARNING_MS);
  expect(session()).toMatchObject({
    comingEnd: { at: deadline, reason: 'inactivity' },
    endedBy: null,
  });
  await pass(1);
  expect(session()).toMatchObject({ customer: null, endedBy: 'inactivity' });
  expect(keepAlives()).toEqual([]);
  expect(server.callsTo('/v1/auth/sign-out')).toHaveLength(1);
});

test('use during the warning gives five more minutes, and the server hears at once', async () => {
  await pass(IDLE_LIMIT_MS - 1000);
  touch();
  await pass(0);
  expect(session().comingEnd).toBeNull();
  expect(keepAlives()).toEqual([Date.now()]);
  await pass(IDLE_LIMIT_MS - 1);
  expect(session().endedBy).toBeNull();
});

test('it warns of the hour too, which neither use nor a restart puts off', async () => {
  const at = Date.now() + SESSION_LIMIT_MS;
  await pass(60_000);
  jest.clearAllTimers();
  app = startStore(app.device);
  setInterval(touch, 20_000);
  await pass(at - Date.now() - END_WARNING_MS - 1);
  expect(session().comingEnd).toBeNull();
  await pass(END_WARNING_MS);
  expect(session().comingEnd).toEqual({ at, reason: 'expired' });
  await pass(1);
  expect(session()).toMatchObject({ customer: null, endedBy: 'expired' });

  app.signIn();
  await pass(IDLE_LIMIT_MS);
  expect(session()).toMatchObject({ comingEnd: null, endedBy: null });
});

test('time in the background counts, and leaving sends the keep-alive that was owed', async () => {
  for (let touches = 0; touches < 2; touches++) {
    await pass(2000);
    touch();
  }
  app.setAppState('background');
  await pass(0);
  expect(keepAlives()).toEqual([Date.now() - 2000, Date.now()]);
  expect(session().endedBy).toBeNull();

  sleepThrough(IDLE_LIMIT_MS);
  app.setAppState('active');
  expect(session().endedBy).toBe('inactivity');
});

test.each([
  ['after the limit', IDLE_LIMIT_MS],
  ['with the clock turned back', -IDLE_LIMIT_MS],
])('a restart %s is signed out from its first frame', async (_, ms) => {
  await pass(0);
  jest.clearAllTimers();
  sleepThrough(ms);
  app = startStore(app.device);
  expect(session()).toMatchObject({ customer: null, endedBy: 'inactivity' });
  await pass(0);
  expect(await app.device.token.read()).toBeNull();
});

test('a touch that beats a late timer does not revive the sign-in', () => {
  sleepThrough(IDLE_LIMIT_MS);
  touch();
  expect(session().endedBy).toBe('inactivity');
});

test('use while the server was away is reported when it is back', async () => {
  server.down = true;
  await pass(2000);
  touch();
  await pass(40_000);
  server.down = false;
  await pass(5000);
  expect(keepAlives()).toHaveLength(1);
  await pass(60_000);
  expect(keepAlives()).toHaveLength(1);
});

test("for any rhythm of use, the server's token outlives the app's limit, on few calls", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(
          fc.integer({ min: 1000, max: 20_000 }),
          fc.integer({ min: 1000, max: IDLE_LIMIT_MS - 1 }),
        ),
        { minLength: 1, maxLength: 10 },
      ),
      async pauses => {
        signIn();
        for (const pause of pauses) {
          await pass(pause);
          touch();
        }
        const lastUse = Date.now();
        await pass(IDLE_LIMIT_MS - 1);

        const sent = keepAlives();
        expect(session().endedBy).toBeNull();
        expect(sent.at(-1) - lastUse).toBeGreaterThanOrEqual(0);
        expect(sent.at(-1) - lastUse).toBeLessThanOrEqual(KEEP_ALIVE_GAP_MS);
        for (const gap of sent.slice(1).map((at, index) => at - sent[index])) {
          expect(gap).toBeGreaterThanOrEqual(KEEP_ALIVE_GAP_MS);
          expect(gap).toBeLessThan(IDLE_LIMIT_MS);
        }
      },
    ),
    { numRuns: 30 },
  ));
