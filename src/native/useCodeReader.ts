import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { reportError } from './crashReports';

const FORMATS: TargetBarcodeFormat[] = ['qr-code', 'data-matrix', 'code-128'];

/** Android reads codes with ML Kit. */
export const useCodeReader = (
  onRead: (values: (string | undefined)[]) => void,
) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    // A slip's long Code 128 has bars too thin for the preview's resolution.
    outputResolution: 'full',
    onBarcodeScanned: codes => onRead(codes.map(code => code.rawValue)),
    onError: reportError,
  });
