import { version } from '../../../package.json';
import type { Device } from '../../../src/native/device';
import { loadedOnUse } from '../../../src/native/loadedOnUse';
import { readSwitches, watchSwitches } from '../switches';
import { biometrics } from './biometrics';
import { camera, openSettings } from './camera';
import DatePicker from './DatePicker';
import { storesIn } from './stores';
import Switch from './Switch';

async function loadLineChart() {
  const [{ LoadSkiaWeb }, wasm] = await Promise.all([
    import('@shopify/react-native-skia/lib/module/web'),
    import('canvaskit-wasm/bin/full/canvaskit.wasm?url'),
  ]);
  // Skia reads CanvasKit as it is imported.
  await LoadSkiaWeb({ locateFile: () => wasm.default });
  return import('../../../src/native/LineChart');
}

function watchNetwork(listener: (connected: boolean) => void) {
  const report = () => listener(navigator.onLine && !readSwitches().offline);
  const unwatchSwitches = watchSwitches(report);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
  return () => {
    unwatchSwitches();
    removeEventListener('online', report);
    removeEventListener('offline', report);
  };
}

async function download(name: string, href: string) {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

function tabOnlyToField(frame: object) {
  const stops = (frame as Element).querySelectorAll<HTMLElement>(
    'div[tabindex]',
  );
  for (const stop of stops) stop.tabIndex = -1;
}

export const browserDevice: Device = {
  serverUrl: location.origin,
  appVersion: version,
  name: 'Browser',
  language: navigator.language.startsWith('en') ? 'en' : 'it',
  ...storesIn(localStorage),
  biometrics,
  camera,
  DatePicker,
  PdfViewer: loadedOnUse(() => import('./PdfViewer')),
  LineChart: loadedOnUse(loadLineChart),
  Switch,
  moveFocusTo: element => element.focus(),
  tabOnlyToField,
  shareFile: ({ name, mediaType, base64 }) =>
    download(name, `data:${mediaType};base64,${base64}`),
  shareText: text =>
    download('Limpida.txt', `data:text/plain,${encodeURIComponent(text)}`),
  copyText: text => void navigator.clipboard.writeText(text),
  // A browser keeps no documents and has no recent-apps view.
  removeFiles: async () => {},
  protectScreen: () => {},
  watchNetwork,
  openSettings,
  reportError: console.error,
};
