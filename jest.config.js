// These ship Flow, JSX or ES modules, which Node cannot load as they are.
const untranspiled = [
  '@?react-native',
  '@react-navigation',
  '@legendapp',
  '@reduxjs',
  '@sentry',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/app/setUp.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  // With an empty cache the first test also pays for transpiling React Native.
  testTimeout: 180_000,
  // A signed-in store's five-minute timers would keep Jest waiting.
  forceExit: true,
};
