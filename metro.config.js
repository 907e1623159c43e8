const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { LIMPIDA_SERVER_URL, SENTRY_DSN } = process.env;

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes these into the code, so a change must void the cache.
  cacheVersion: JSON.stringify([LIMPIDA_SERVER_URL, SENTRY_DSN]),
});

module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
