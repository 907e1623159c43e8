import { CaptureProtection } from 'react-native-capture-protection';
import { reportError } from './crashReports';
import { protectScreen } from './protectScreen';

jest.mock('./crashReports', () => ({ reportError: jest.fn() }));
jest.mock('react-native-capture-protection', () =>
  require('react-native-capture-protection/jest/capture-protection-mock'),
);

test('the recent-apps cover goes on and off', () => {
  protectScreen(true);
  expect(CaptureProtection.prevent).toHaveBeenCalledWith({ appSwitcher: true });
  expect(CaptureProtection.allow).not.toHaveBeenCalled();

  protectScreen(false);
  expect(CaptureProtection.allow).toHaveBeenCalledWith({ appSwitcher: true });
});

test("Android's refusal when there is no activity is reported, not thrown", async () => {
  const refusal = new Error('No activity');
  CaptureProtection.prevent.mockRejectedValueOnce(refusal);
  protectScreen(true);
  await new Promise(setImmediate);
  expect(reportError).toHaveBeenCalledWith(refusal);
});
