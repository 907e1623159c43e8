import { Settings } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import { biometrics } from './biometrics';

jest.mock('react-native-keychain', () =>
  require('../../dev/testing/app/fakeKeychain'),
);
jest.mock('react-native-biometrics', () =>
  require('../../dev/testing/app/fakeBiometrics'),
);
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: { get: jest.fn() },
}));

const { createSignature, isSensorAvailable } = new ReactNativeBiometrics();
const sign = () =>
  biometrics.sign({
    text: 'challenge',
    prompt: 'Conferma',
    cancelLabel: 'Annulla',
  });

beforeEach(async () => {
  Settings.get.mockReturnValue('one finger');
  createSignature
    .mockReset()
    .mockResolvedValue({ success: true, signature: 'c2ln' });
  await biometrics.createKey();
});

test("signs the server's text, with the app's words on the prompt", async () => {
  expect(await sign()).toEqual({ status: 'signed', signature: 'c2ln' });
  expect(createSignature).toHaveBeenCalledWith({
    payload: 'challenge',
    promptMessage: 'Conferma',
    cancelButtonText: 'Annulla',
  });
});

test('an answer without a signature is a cancel', async () => {
  createSignature.mockResolvedValue({
    success: false,
    error: 'User cancellation',
  });
  expect(await sign()).toEqual({ status: 'cancelled' });
});

test.each([
  ['Key not found: -128', 'cancelled'],
  [
    'Signature error: Error Domain=com.apple.LocalAuthentication Code=-2 "Canceled"',
    'cancelled',
  ],
  ['Key not found: error item not found', 'failed'],
  ['Too many attempts. Try again later.', 'failed'],
])('the rejection "%s" means %s', async (message, status) => {
  createSignature.mockRejectedValue(new Error(message));
  expect(await sign()).toEqual({ status });
});

test('on iOS a new finger voids the key until a new one is made', async () => {
  Settings.get.mockReturnValue('two fingers');
  expect(await sign()).toEqual({ status: 'failed' });
  expect(createSignature).not.toHaveBeenCalled();

  await biometrics.createKey();
  expect((await sign()).status).toBe('signed');
});

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'face'],
  [{ available: true, biometryType: 'Biometrics' }, 'generic'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
])('%j is the sensor %s', async (answer, sensor) => {
  isSensorAvailable.mockResolvedValue(answer);
  expect(await biometrics.sensor()).toBe(sensor);
});
