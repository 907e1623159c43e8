import type { Camera } from '../../../src/native/device';
import { loadedOnUse } from '../../../src/native/loadedOnUse';
import { readSwitches, setSwitches } from '../switches';
import './heldPicture';
import { askSystemDialog } from './systemDialog';

export const camera: Camera = {
  async permission() {
    const mode = readSwitches().camera;
    if (mode !== 'webcam') return mode === 'denied' ? 'denied' : 'granted';
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  async requestPermission() {
    const known = await camera.permission();
    if (known !== 'undetermined') return known;
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      // A computer with no webcam can still be shown the panel's pictures.
      return (error as Error).name === 'NotFoundError' ? 'granted' : 'denied';
    }
  },

  Scanner: loadedOnUse(() => import('./Scanner')),
};

export async function openSettings() {
  const answer = await askSystemDialog({
    title: 'Phone settings',
    content: "A phone opens Limpida's page in its settings here.",
    answers: [
      ['allow', 'Allow the camera'],
      ['back', 'Back to Limpida'],
    ],
  });
  if (answer === 'allow') {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    setSwitches({ camera: state === 'granted' ? 'webcam' : 'pictures' });
  }
  // AppState hears this as the return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}
