const { NativeModules } = require('react-native');

NativeModules.RNKeychainManager = {};

const items = new Map();

/** For tests of src/native/: react-native-keychain's real options, with its items in memory. */
module.exports = {
  ...jest.requireActual('react-native-keychain'),
  items,
  getGenericPassword: jest.fn(
    async ({ service }) =>
      items.has(service) && { password: items.get(service) },
  ),
  setGenericPassword: jest.fn(async (_, password, { service }) => {
    items.set(service, password);
  }),
  resetGenericPassword: jest.fn(async ({ service }) => items.delete(service)),
};
