import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const FEATURES_OFF = [
  // Each new context would load these hidden pages, which costs more than starting the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Playwright turns these off itself, but our list takes the place of its own.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGS = [`--disable-features=${FEATURES_OFF.join(',')}`];

export function chromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name =>
      (process.env.PATH ?? '')
        .split(delimiter)
        .map(folder => join(folder, name)),
    ).find(existsSync);
  if (!path)
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its program file.',
    );
  return path;
}
