import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const BUNDLES = {
  android: 'dist/android/index.android.bundle',
  ios: 'dist/ios/main.jsbundle',
};

/** Runs React Native's command line and gives what it printed. */
export const reactNative = (...words: string[]) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...words],
    {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
