import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { ScannerProps } from './device';
import { useCodeReader } from './useCodeReader';

const Scanner = ({ active, torch, onCodes, onError }: ScannerProps) => {
  const [backCamera, setBackCamera] = useState<CameraDevice>();
  const [running, setRunning] = useState(false);
  const reader = useCodeReader(values => {
    const texts = values.flatMap(value => value || []);
    if (texts.length > 0) onCodes(texts);
  });

  const reportNoCamera = useEffectEvent(onError);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => (found ? setBackCamera(found) : reportNoCamera()),
      () => reportNoCamera(),
    );
  }, []);

  if (!backCamera) return null;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={backCamera}
      isActive={active}
      outputs={[reader]}
      // Android's faster default view ignores the frame's rounded corners.
      implementationMode="compatible"
      // Even "off" is an error on a camera that is stopped or has no torch.
      torchMode={running && backCamera.hasTorch ? torchMode : undefined}
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={() => running || onError()}
      enableNativeTapToFocusGesture
    />
  );
};

export default Scanner;
