import { Platform, Settings } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from './device';
import { secret } from './keychain';

const SENSORS = {
  FaceID: 'face',
  TouchID: 'fingerprint',
  Biometrics: 'generic',
} as const;

/** iOS may report a cancel as a missing key with status -128, or as LocalAuthentication's error -2. */
const IOS_CANCEL = /-128$|LocalAuthentication Code=-2\b/;

const library = new ReactNativeBiometrics();

/**
 * Android destroys the key when a finger is added, but iOS keeps it. There,
 * SceneDelegate.swift publishes a digest of the enrolled faces and fingers.
 */
const enrolledNow = (): string =>
  (Platform.OS === 'ios' && Settings.get('enrolledBiometrics')) || 'unknown';

const enrolledWithKey = secret('enrolledBiometrics');

export const biometrics: Biometrics = {
  async sensor() {
    const { available, biometryType } = await library.isSensorAvailable();
    return available && biometryType ? SENSORS[biometryType] : null;
  },

  async createKey() {
    const { publicKey } = await library.createKeys();
    await enrolledWithKey.save(enrolledNow());
    return publicKey;
  },

  async deleteKey() {
    await library.deleteKeys();
  },

  async sign({ text, prompt, cancelLabel }) {
    if ((await enrolledWithKey.read()) !== enrolledNow())
      return { status: 'failed' };
    try {
      const { signature } = await library.createSignature({
        payload: text,
        promptMessage: prompt,
        cancelButtonText: cancelLabel,
      });
      return signature
        ? { status: 'signed', signature }
        : { status: 'cancelled' };
    } catch (error) {
      return {
        status: IOS_CANCEL.test(String(error)) ? 'cancelled' : 'failed',
      };
    }
  },
};
