import { memoryDevice } from '../../dev/testing/app/memoryDevice';
import { ANNA, scriptedServer } from '../../dev/testing/app/scriptedServer';
import { startStore } from '../../dev/testing/app/startStore';
import { amountsToggled, preferencesChosen } from './reducers/preferences';
import { sessionEnded } from './reducers/session';

const pass = ms => jest.advanceTimersByTimeAsync(ms);

let server;
let app;
const shown = () => app.getState().preferences;
const sent = () =>
  server.callsTo('/v1/me/preferences').map(call => JSON.parse(call.data));

function signIn(changes) {
  const customer = { ...ANNA, ...changes };
  server.answers['/v1/me'] = { data: customer, afterMs: 500 };
  app.signIn(customer);
}

beforeEach(() => {
  jest.useFakeTimers();
  server = scriptedServer();
  app = startStore(memoryDevice({ language: 'it' }));
});
afterEach(() => jest.clearAllTimers());

test("a new phone takes up the profile's choices", async () => {
  signIn({ theme: 'dark', accent: 'teal', language: 'en' });
  expect(shown()).toMatchObject({
    theme: 'dark',
    accent: 'teal',
    language: 'en',
  });
  await pass(1000);
  expect(sent()).toEqual([]);
});

test('a language chosen on Welcome reaches the server, and a slower profile does not undo it', async () => {
  app.dispatch(preferencesChosen({ language: 'en' }));
  signIn({ theme: 'dark', language: 'it' });
  await pass(1000);
  expect(shown()).toMatchObject({ theme: 'dark', language: 'en' });
  expect(sent()).toEqual([{ language: 'en' }]);
});

test('choices made offline survive a restart and are sent on recovery', async () => {
  signIn();
  await pass(1000);
  server.down = true;
  app.dispatch(preferencesChosen({ accent: 'violet' }));
  app.dispatch(amountsToggled());
  await pass(1000);
  jest.clearAllTimers();

  app = startStore(app.device);
  expect(shown()).toMatchObject({ accent: 'violet', amountsHidden: true });
  await pass(1000);
  server.down = false;
  await pass(5000);
  expect(sent()).toEqual([{ accent: 'violet' }]);
  expect(shown().accent).toBe('violet');
});

test('quick choices reach the server in order, the last one last', async () => {
  server.answers['/v1/me/preferences'] = { afterMs: 300 };
  signIn();
  for (const accent of ['teal', 'green', 'slate']) {
    app.dispatch(preferencesChosen({ accent }));
    await pass(50);
  }
  await pass(1000);
  expect(sent()).toEqual([{ accent: 'teal' }, { accent: 'slate' }]);
});

test("one customer's unsent theme does not land on the next one's profile", async () => {
  signIn();
  server.down = true;
  app.dispatch(preferencesChosen({ theme: 'dark' }));
  await pass(0);
  app.dispatch(sessionEnded('inactivity'));
  server.down = false;

  signIn({ id: 'bruno', theme: 'light' });
  await pass(5000);
  expect(shown().theme).toBe('light');
  expect(sent()).toEqual([]);
});
