import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometricSensor } from '../native/device';
import { useDevice } from '../native/DeviceContext';
import { useAppSelector } from '../store/hooks';
import { selectEnrolledDeviceId } from '../store/reducers';

export function useBiometrics() {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const deviceId = useAppSelector(selectEnrolledDeviceId);
  const [sensor, setSensor] = useState<BiometricSensor | null>();

  useEffect(() => {
    void biometrics.sensor().then(setSensor);
  }, [biometrics]);

  return {
    /** Undefined until the phone has answered; null if it has none. */
    sensor,
    /** Set where the signed-in customer has enrolled this phone. */
    deviceId,
    icon: sensor === 'face' ? ScanFace : FingerprintPattern,
    sign: (text: string, prompt: string) =>
      biometrics.sign({ text, prompt, cancelLabel: t('common.cancel') }),
  };
}
