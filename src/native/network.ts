import NetInfo from '@react-native-community/netinfo';
import type { Device } from './device';

export function networkWatcher(serverUrl: string): Device['watchNetwork'] {
  // Left alone, NetInfo polls Google. The app's own calls show whether the server answers.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health/live`,
    reachabilityShouldRun: () => false,
  });
  return listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
}
