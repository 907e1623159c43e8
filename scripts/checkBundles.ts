import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import {
  BUNDLES,
  PLATFORMS,
  reactNative,
  type Platform,
} from './releaseBundles';

const MAX_BUNDLE_BYTES = 4_500_000;
const NOT_FOR_PHONES =
  /^(dev|server|e2e|bench|scripts)\/|^domain\/.*backoffice|node_modules\/(react-native-web|react-dom)\//;
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const linked = (JSON.parse(reactNative('config')) as Autolinking).dependencies;

function sourcesOf(platform: Platform) {
  const map = readFileSync(`${BUNDLES[platform]}.map`, 'utf8');
  return (JSON.parse(map) as { sources: string[] }).sources.map(path =>
    path.replace(`${process.cwd()}/`, ''),
  );
}

function nativeLibrariesIn(sources: string[]) {
  const names = sources.flatMap(
    path => /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? [],
  );
  return [...new Set(names)].filter(name =>
    readdirSync(`node_modules/${name}`).includes('android'),
  );
}

function checkBundle(platform: Platform) {
  const sources = sourcesOf(platform);
  assert(sources.includes('App.tsx'), 'The source map does not list App.tsx');
  assert.deepEqual(
    sources.filter(path => NOT_FOR_PHONES.test(path)),
    [],
  );

  // Sentry runs without its native side.
  const unlinked = nativeLibrariesIn(sources).filter(
    name => !linked[name]?.platforms[platform],
  );
  assert.deepEqual(unlinked, ['@sentry/react-native']);

  execFileSync(process.execPath, ['dev/bootBundle.js', BUNDLES[platform]]);

  const { size } = statSync(BUNDLES[platform]);
  assert(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has grown to ${size} bytes`,
  );
  console.log(
    `${platform}: ${sources.length} sources, all for phones; native libraries linked; starts on sign-in and opens a screen`,
  );
}

function checkAndroidPermissions() {
  const permissionsIn = (manifest: string) =>
    readFileSync(manifest, 'utf8').match(/android\.permission\.\w+/g) ?? [];
  const decided = new Set(
    permissionsIn('android/app/src/main/AndroidManifest.xml'),
  );
  const undecided = Object.keys(linked)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(permissionsIn)
    .filter(permission => !decided.has(permission));
  assert.deepEqual(undecided, []);
  console.log(
    "android: the manifest keeps or removes each library's permissions",
  );
}

PLATFORMS.forEach(checkBundle);
checkAndroidPermissions();

reactNative('codegen', '--platform=all', '--outputPath=dist/codegen');
console.log('codegen: passed');

execFileSync(
  `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
  ['-O', '-w', '-emit-binary', `-out=${BUNDLES.android}.hbc`, BUNDLES.android],
  { stdio: 'inherit' },
);
console.log('hermesc: compiled the Android bundle');
