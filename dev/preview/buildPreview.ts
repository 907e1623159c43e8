import { existsSync, readdirSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { VITE_CONFIG } from './startPreview';

const ROOT = join(__dirname, '../..');
const FILES = ['App.tsx', 'package-lock.json'];
const FOLDERS = ['src', 'domain', 'assets', 'dev'];

export const BUILD_FOLDER = join(ROOT, 'dist/preview');
const STAMP_FILE = join(BUILD_FOLDER, 'sources.stamp');

function lastSourceChange() {
  const inFolders = FOLDERS.flatMap(folder =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map(
      name => join(folder, name),
    ),
  );
  const times = [...FILES, ...inFolders].map(
    path => statSync(join(ROOT, path)).ctimeMs,
  );
  return String(Math.max(...times));
}

/** Makes the production build that tests and benchmarks open, unless it is up to date. */
export async function buildPreview() {
  const stamp = lastSourceChange();
  if (existsSync(STAMP_FILE) && (await readFile(STAMP_FILE, 'utf8')) === stamp)
    return;
  const { build } = await import('vite');
  await build({
    configFile: VITE_CONFIG,
    build: { outDir: BUILD_FOLDER, emptyOutDir: true, minify: false },
  });
  await writeFile(STAMP_FILE, stamp);
}
