import Clipboard from '@react-native-clipboard/clipboard';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { Switch } from 'react-native-paper';
import { biometrics } from './biometrics';
import { APP_VERSION, SERVER_URL } from './buildSettings';
import { camera } from './camera';
import { reportError } from './crashReports';
import DatePicker from './DatePicker';
import type { Device } from './device';
import { removeFiles } from './files';
import { secret } from './keychain';
import { loadedOnUse } from './loadedOnUse';
import { networkWatcher } from './network';
import { protectScreen } from './protectScreen';
import { shareFile, shareText } from './share';
import { openStorage } from './storage';

const modelName = () =>
  Platform.OS === 'android'
    ? `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
    : 'iPhone';

const systemLanguage = () =>
  new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en')
    ? 'en'
    : 'it';

/** The real Device. */
export const openPhone = async (): Promise<Device> => ({
  serverUrl: SERVER_URL,
  appVersion: APP_VERSION,
  name: modelName(),
  language: systemLanguage(),
  ...(await openStorage()),
  token: secret('token'),
  biometrics,
  camera,
  DatePicker,
  PdfViewer: loadedOnUse(() => import('./PdfViewer')),
  LineChart: loadedOnUse(() => import('./LineChart')),
  shareFile,
  shareText,
  copyText: text => Clipboard.setString(text),
  removeFiles,
  watchNetwork: networkWatcher(SERVER_URL),
  protectScreen,
  Switch,
  moveFocusTo: element =>
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  // A phone's views cannot be changed from outside their component.
  tabOnlyToField: () => {},
  openSettings: () => void Linking.openSettings().catch(reportError),
  reportError,
});
