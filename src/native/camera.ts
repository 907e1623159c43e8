import type { Camera } from './device';
import { loadedOnUse } from './loadedOnUse';

const PERMISSIONS = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const;

// Importing the library starts a search for cameras, so it waits for the first scan.
const library = () => import('react-native-vision-camera');

export const camera: Camera = {
  async permission() {
    const { VisionCamera } = await library();
    return PERMISSIONS[VisionCamera.cameraPermissionStatus];
  },

  /** After one refusal Android's status is still "not-determined", so the answer decides. */
  async requestPermission() {
    const { VisionCamera } = await library();
    return (await VisionCamera.requestCameraPermission())
      ? 'granted'
      : 'denied';
  },

  Scanner: loadedOnUse(() => import('./Scanner')),
};
