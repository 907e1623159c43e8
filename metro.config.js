const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { LIMPIDA_SERVER_URL, SENTRY_DSN } = process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes these into the code, so a change must void the cache.
  cacheVersion: JSON.stringify([LIMPIDA_SERVER_URL, SENTRY_DSN]),
});
