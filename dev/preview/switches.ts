import type { BiometricSensor } from '../../src/native/device';
import type { Conditions } from '../networkConditions';

/** The state of the pretend phone. The panel and the app's page share it through local storage. */
export interface Switches extends Conditions {
  camera: 'webcam' | 'pictures' | 'denied' | 'broken';
  sensor: BiometricSensor | null;
  textScale: number;
}

export const SWITCHES_KEY = 'preview/switches';
export const BIOMETRIC_KEY = 'preview/biometricKey';
export const PICTURES_CHANNEL = 'preview/pictures';

const DEFAULTS: Switches = {
  offline: false,
  delayMs: 0,
  error: null,
  camera: 'webcam',
  sensor: 'fingerprint',
  textScale: 1,
};

export const readSwitches = (): Switches => ({
  ...DEFAULTS,
  ...JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}'),
});

export function setSwitches(changes: Partial<Switches>) {
  const switches = { ...readSwitches(), ...changes };
  localStorage.setItem(SWITCHES_KEY, JSON.stringify(switches));
  // The browser tells only the other pages.
  dispatchEvent(new StorageEvent('storage', { key: SWITCHES_KEY }));
}

export function watchSwitches(listener: () => void) {
  const onStorage = ({ key }: StorageEvent) => {
    if (key === SWITCHES_KEY) listener();
  };
  addEventListener('storage', onStorage);
  return () => removeEventListener('storage', onStorage);
}
