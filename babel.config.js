const { join } = require('node:path');

const BUILD_SETTINGS = join(__dirname, 'src/native/buildSettings.ts');

module.exports = api => {
  const release = api.env('production');
  // Gradle, Xcode and the command line all bundle through this file.
  if (release && !/^https:\/\/\S+$/.test(process.env.LIMPIDA_SERVER_URL ?? ''))
    throw new Error(
      "A release build needs LIMPIDA_SERVER_URL, the server's https:// address.",
    );

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ...(release ? ['react-native-paper/babel'] : []),
      'react-native-worklets/plugin',
    ],
    overrides: [
      {
        test: file => file === BUILD_SETTINGS,
        plugins: ['transform-inline-environment-variables'],
      },
    ],
  };
};
