import { CaptureProtection } from 'react-native-capture-protection';
import { reportError } from './crashReports';

/** Android has one flag for all captures, so there screenshots are blocked too. */
export function protectScreen(on: boolean) {
  const change = on
    ? CaptureProtection.prevent({ appSwitcher: true })
    : CaptureProtection.allow({ appSwitcher: true });
  change.catch(reportError);
}
