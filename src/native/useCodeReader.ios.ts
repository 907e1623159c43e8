import {
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

const TYPES: ScannedObjectType[] = ['qr', 'data-matrix', 'code-128'];

export const useCodeReader = (
  onRead: (values: (string | undefined)[]) => void,
) =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      onRead(objects.filter(isScannedCode).map(code => code.value)),
  });
