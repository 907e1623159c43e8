import { close, flush, getClient } from '@sentry/react-native';
import { reportError, startCrashReports } from './crashReports';

// The real SDK runs here; only the network is replaced.
const network = jest
  .spyOn(globalThis, 'fetch')
  .mockResolvedValue(new Response());
const DSN = 'https://key@sentry.invalid/1';

const crash = Object.assign(
  new TypeError("Cannot read property 'Giulia Ferri' of undefined"),
  {
    stack:
      'TypeError\n    at ReviewScreen (address at /data/main.jsbundle:1:4021)',
  },
);

afterEach(async () => {
  await close();
  network.mockClear();
});

test('with no DSN, Sentry never starts', () => {
  startCrashReports(undefined);
  reportError(crash);
  expect(getClient()).toBeUndefined();
});

test('Sentry gets the kind of error and its stack, and nothing else', async () => {
  startCrashReports(DSN);
  reportError(crash);
  await flush();

  expect(network).toHaveBeenCalledTimes(1);
  const { body } = network.mock.lastCall[1];
  const event = JSON.parse(body.split('\n').at(-1));
  expect(body).not.toMatch(/Giulia|Ferri|breadcrumbs|contexts/);
  expect(event.sdk.settings.infer_ip).toBe('never');
  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      value: 'Cannot read property … of undefined',
      stacktrace: { frames: [{ function: 'ReviewScreen', lineno: 1 }] },
    },
  ]);
});

test('an unreachable Sentry raises nothing in the app', async () => {
  network.mockRejectedValueOnce(new TypeError('Network request failed'));
  startCrashReports(DSN);
  reportError(new Error('Another'));

  await expect(flush()).resolves.toBe(true);
  expect(network).toHaveBeenCalledTimes(1);
});
