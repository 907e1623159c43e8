import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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
