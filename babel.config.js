const { join } = require('node:path');

const PRESET = 'module:@react-native/babel-preset';
const BUILD_SETTINGS = join(__dirname, 'src/native/buildSettings.ts');

// These import names that do not exist, which only CommonJS forgives.
const NEEDS_COMMONJS =
  /node_modules[/\\](react-native|react-native-blob-util)[/\\]/;

module.exports = api => {
  const release = api.env('production');
  const treeShaken = Boolean(process.env.RNX_METRO_SERIALIZER_ESBUILD);

  // Gradle, Xcode and the command line all bundle through this file.
  if (release && !/^https:\/\/\S+$/.test(process.env.LIMPIDA_SERVER_URL ?? ''))
    throw new Error(
      "A release build needs LIMPIDA_SERVER_URL, the server's https:// address.",
    );

  return {
    presets: [PRESET],
    plugins: [
      ...(release ? ['react-native-paper/babel'] : []),
      // Jest cannot run import() as it is.
      ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
      'react-native-worklets/plugin',
    ],
    overrides: [
      {
        test: file => treeShaken && !NEEDS_COMMONJS.test(file),
        presets: [[PRESET, { disableImportExportTransform: true }]],
      },
      {
        test: file => file === BUILD_SETTINGS,
        plugins: ['transform-inline-environment-variables'],
      },
    ],
  };
};
