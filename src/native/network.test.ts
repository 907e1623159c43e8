import NetInfo from '@react-native-community/netinfo';
import { networkWatcher } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('only a definite "no" is offline', () => {
  const listener = jest.fn();
  networkWatcher('https://bank.example')(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true])
    report({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('NetInfo probes no third party', () => {
  networkWatcher('https://bank.example');
  const [{ reachabilityUrl, reachabilityShouldRun }] =
    NetInfo.configure.mock.lastCall;

  expect(reachabilityUrl).toBe('https://bank.example/health/live');
  expect(reachabilityShouldRun()).toBe(false);
});
