import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraPermission } from '../../../native/device';
import { useDevice } from '../../../native/DeviceContext';

/** Asks for the camera once, and looks again on each return, as from the phone's settings. */
export function useCameraAccess() {
  const { camera } = useDevice();
  const [allowed, setAllowed] = useState<boolean>();
  const [inForeground, setInForeground] = useState(true);

  useEffect(() => {
    const follow = (permission: Promise<CameraPermission>) =>
      permission.then(
        answer => setAllowed(answer === 'granted'),
        () => setAllowed(false),
      );
    follow(camera.requestPermission());
    const returns = AppState.addEventListener('change', state => {
      setInForeground(state === 'active');
      if (state === 'active') follow(camera.permission());
    });
    return () => returns.remove();
  }, [camera]);

  return { allowed, inForeground };
}
