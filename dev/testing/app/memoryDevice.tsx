import { Switch, View } from 'react-native';
import type { Device } from '../../../src/native/device';
import { storesIn } from '../../preview/device/stores';

/** Keeps its props, so that a test can fire their events: `fireEvent(getByTestId('Scanner'), 'codes', texts)`. */
const standIn = (testID: string) => (props: object) => (
  <View testID={testID} {...props} />
);

/** A phone with nothing saved and no sensor, whose actions are Jest mocks. */
export const memoryDevice = (changes: Partial<Device> = {}): Device => ({
  serverUrl: 'http://127.0.0.1:0',
  appVersion: '1.0.0',
  name: 'Test phone',
  language: 'en',
  ...storesIn({}),
  biometrics: {
    sensor: jest.fn(async () => null),
    createKey: jest.fn(async () => 'public key'),
    deleteKey: jest.fn(async () => {}),
    sign: jest.fn(async () => ({ status: 'cancelled' })),
  },
  camera: {
    permission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    Scanner: standIn('Scanner'),
  },
  PdfViewer: standIn('PdfViewer'),
  DatePicker: standIn('DatePicker'),
  LineChart: standIn('LineChart'),
  Switch,
  moveFocusTo: jest.fn(),
  tabOnlyToField: jest.fn(),
  shareFile: jest.fn(async () => {}),
  shareText: jest.fn(async () => {}),
  copyText: jest.fn(),
  removeFiles: jest.fn(async () => {}),
  watchNetwork: jest.fn(listener => {
    listener(true);
    return () => {};
  }),
  protectScreen: jest.fn(),
  openSettings: jest.fn(),
  reportError: jest.fn(),
  ...changes,
});
