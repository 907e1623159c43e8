import { Platform } from 'react-native';

// Babel replaces these with their values at build time.
declare const process: {
  env: { LIMPIDA_SERVER_URL?: string; SENTRY_DSN?: string };
};

export { version as APP_VERSION } from '../../package.json';

export const SENTRY_DSN = process.env.SENTRY_DSN;

/** How an emulator or a simulator names the computer that it runs on. */
const HOST_COMPUTER = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';

/** Only a debug build can lack the setting: babel.config.js refuses a release without it. */
export const SERVER_URL = (
  process.env.LIMPIDA_SERVER_URL || `http://${HOST_COMPUTER}:8080`
).replace(/\/$/, '');
