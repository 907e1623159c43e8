import { ANNA, scriptedServer } from '../../dev/testing/app/scriptedServer';
import { startStore } from '../../dev/testing/app/startStore';
import { openDraft } from './drafts';
import { findUnlockableCustomer } from './enrolment';
import { selectEnrolledDeviceId } from './reducers';
import { enrolled } from './reducers/enrolment';
import { sessionEnded } from './reducers/session';

const BRUNO = { ...ANNA, id: 'bruno', fullName: 'Bruno Galli' };
const ACCOUNTS = { items: [{ availableBalanceCents: 421_860 }] };
const pass = ms => jest.advanceTimersByTimeAsync(ms);
const vaultText = ({ vault }) => vault.keys().map(vault.get).join();

let server;
let app;
let draft;

beforeEach(async () => {
  jest.useFakeTimers();
  server = scriptedServer();
  server.answers['/v1/accounts'] = { data: ACCOUNTS };
  server.answers['/v1/me/devices'] = { data: { items: [{ id: 'phone' }] } };
  app = startStore();
  app.signIn();
  draft = app.dispatch(openDraft('transfer'));
  draft.save({ payeeName: 'Cascina Verde' });
  await app.loadAccounts();
});
afterEach(() => jest.clearAllTimers());

test('a restart has the customer and the dated balances before any call, and keeps the token', async () => {
  const { fulfilledTimeStamp } = app.accounts();
  await pass(60_000);

  const restarted = startStore(app.device);
  expect(restarted.getState().session.customer).toEqual(ANNA);
  expect(restarted.accounts()).toMatchObject({
    data: ACCOUNTS,
    fulfilledTimeStamp,
  });
  await restarted.loadAccounts();
  expect(server.callsTo('/v1/accounts')[1].headers.Authorization).toBe(
    'Bearer token',
  );
});

test('Sign out revokes the token and leaves nothing, not even a late draft', async () => {
  expect(app.device.protectScreen).toHaveBeenLastCalledWith(true);
  app.dispatch(sessionEnded('signedOut'));
  draft.save({ payeeName: 'Too late' });
  await pass(0);

  expect(app.device.vault.keys()).toEqual([]);
  expect(await app.device.token.read()).toBeNull();
  expect(app.accounts().data).toBeUndefined();
  expect(app.device.removeFiles).toHaveBeenCalled();
  expect(server.callsTo('/v1/auth/sign-out')[0].headers.Authorization).toBe(
    'Bearer token',
  );
});

test('a 401 only locks: the same customer finds the draft and its key', async () => {
  const key = draft.keyFor({ amountCents: 4000 });
  server.answers['/v1/accounts'] = {
    status: 401,
    data: { code: 'unauthenticated' },
  };
  await app.loadAccounts();
  expect(app.getState().session).toMatchObject({
    customer: null,
    endedBy: 'expired',
  });
  expect(app.accounts().data).toBeUndefined();
  expect(draft.read()).toBeUndefined();

  app.signIn();
  const found = app.dispatch(openDraft('transfer'));
  expect(found.read()).toEqual({ payeeName: 'Cascina Verde' });
  expect(found.keyFor({ amountCents: 4000 })).toBe(key);
  expect(found.keyFor({ amountCents: 4001 })).not.toBe(key);
});

test('a late 401 for an old token leaves the new sign-in alone', async () => {
  server.answers['/v1/accounts'] = { status: 401, afterMs: 5000 };
  app.loadAccounts();
  await pass(1000);
  app.signIn(ANNA, 'newer token');
  await pass(5000);
  expect(app.getState().session.customer).toEqual(ANNA);
});

test('a second customer gets nothing of the first, not even an answer still on its way', async () => {
  app.dispatch(enrolled({ customerId: ANNA.id, deviceId: 'phone' }));
  server.answers['/v1/accounts'].afterMs = 5000;
  app.loadAccounts();
  await pass(0);
  app.dispatch(sessionEnded('inactivity'));
  expect(vaultText(app.device)).toMatch(/421860/);
  expect(app.dispatch(findUnlockableCustomer())).toEqual(ANNA);

  app.signIn(BRUNO);
  await pass(5000);
  expect(vaultText(app.device)).not.toMatch(/421860|Cascina|Anna Neri/);
  expect(app.accounts().data).toBeUndefined();
  expect(selectEnrolledDeviceId(app.getState())).toBeUndefined();
  expect(app.dispatch(findUnlockableCustomer())).toBeUndefined();
});

test('a phone that was removed elsewhere drops its key on return to the app', async () => {
  app.dispatch(enrolled({ customerId: ANNA.id, deviceId: 'phone' }));
  await pass(0);
  expect(selectEnrolledDeviceId(app.getState())).toBe('phone');

  server.answers['/v1/me/devices'] = { data: { items: [] } };
  app.setAppState('background');
  app.setAppState('active');
  await pass(0);
  expect(app.getState().enrolment).toBeNull();
  expect(app.device.biometrics.deleteKey).toHaveBeenCalled();
});
