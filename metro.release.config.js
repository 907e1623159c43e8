const { mergeConfig } = require('@react-native/metro-config');
const {
  esbuildTransformerConfig,
  MetroSerializer,
} = require('@rnx-kit/metro-serializer-esbuild');

// Metro keeps every export of a library. esbuild drops the unused ones, but cannot serve a debug build.
module.exports = mergeConfig(require('./metro.config'), {
  serializer: {
    customSerializer: MetroSerializer([], { sourceMapPaths: 'absolute' }),
  },
  transformer: esbuildTransformerConfig,
});
