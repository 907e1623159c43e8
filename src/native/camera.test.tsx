import {
  fireEvent,
  renderAsync,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import { camera } from './camera';
import { useCodeReader as useAndroidReader } from './useCodeReader.ts';

jest.mock('./crashReports', () => ({ reportError: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: object => 'value' in object,
  useObjectOutput: options => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

async function openScanner(backCamera) {
  getDefaultCameraDevice.mockResolvedValue(backCamera);
  const events = { onCodes: jest.fn(), onError: jest.fn() };
  await renderAsync(<camera.Scanner active torch {...events} />);
  return events;
}

test('the permission is read anew each time, as after a return from Settings', async () => {
  const seen = [];
  for (const status of [
    'not-determined',
    'denied',
    'restricted',
    'authorized',
  ]) {
    VisionCamera.cameraPermissionStatus = status;
    seen.push(await camera.permission());
  }
  expect(seen).toEqual(['undetermined', 'denied', 'denied', 'granted']);
});

test("a first refusal is a denial, though Android's status stays undetermined", async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  expect(await camera.requestPermission()).toBe('denied');
});

test('only frames with a readable code are reported', async () => {
  const { onCodes } = await openScanner({ hasTorch: true });
  const [{ onObjectsScanned, types }] = screen.root.props.outputs;
  onObjectsScanned([]);
  onObjectsScanned([{ value: undefined }]);
  onObjectsScanned([{ faceID: 1 }, { value: 'PAGOPA|002' }]);

  expect(onCodes.mock.calls).toEqual([[['PAGOPA|002']]]);
  expect(types).toEqual(['qr', 'data-matrix', 'code-128']);
});

test('Android reads the same three formats, and keeps its reader between renders', () => {
  const onRead = jest.fn();
  const { result, rerender } = renderHook(() => useAndroidReader(onRead));
  const { barcodeFormats, onBarcodeScanned } = result.current;
  onBarcodeScanned([{ rawValue: 'PAGOPA|002' }]);
  rerender();

  expect(onRead).toHaveBeenCalledWith(['PAGOPA|002']);
  expect(barcodeFormats).toEqual(['qr-code', 'data-matrix', 'code-128']);
  expect(result.current.barcodeFormats).toBe(barcodeFormats);
});

test.each([
  [true, 'on'],
  [false, undefined],
])(
  'with hasTorch %s, the torch is set to %s once the camera runs',
  async (hasTorch, mode) => {
    await openScanner({ hasTorch });
    expect(screen.root.props.torchMode).toBeUndefined();
    fireEvent(screen.root, 'started');
    expect(screen.root.props.torchMode).toBe(mode);
  },
);

test('a phone with no back camera is an error', async () => {
  const { onError } = await openScanner(undefined);
  expect(onError).toHaveBeenCalledTimes(1);
});
