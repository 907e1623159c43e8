import { captureException, init } from '@sentry/react-native';
import { APP_VERSION } from './buildSettings';
import { scrubReport } from './scrubReport';

/** The others record taps, addresses, console output or facts about the phone. */
const INTEGRATIONS = [
  'ReactNativeErrorHandlers',
  'Dedupe',
  'RewriteFrames',
  'DebugMeta',
];

let started = false;

export function startCrashReports(dsn: string | undefined) {
  if (!dsn) return;
  init({
    dsn,
    release: `limpida@${APP_VERSION}`,
    // Native reports would skip beforeSend.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: all => all.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: scrubReport,
  });
  started = true;
}

export function reportError(error: unknown) {
  if (started) captureException(error);
}
