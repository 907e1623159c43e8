// Starts a release bundle in Node, on a native side that agrees to everything, and fails
// unless it draws the sign-in screen and opens another. This catches what bundling alone can break.
const { webcrypto } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { runInNewContext } = require('node:vm');
const { name } = require('../app.json');

const GUEST_LINK = /^(Scopri la banca|Explore the bank)/;
const GUEST_TITLE = /^(Impatto|Impact)$/;
const SCREEN = { width: 390, height: 844, scale: 1, fontScale: 1 };
const PATIENCE_MS = 60_000;

const bundle = process.argv[2];

function fail(reason) {
  console.error(`${bundle} does not start:`, reason);
  process.exit(1);
}

/** Has the given members; any other is a method that does nothing. */
const agreeable = (members = {}) =>
  new Proxy(members, {
    get: (_, key) =>
      key in members || key === 'then' ? members[key] : () => agreeable(),
  });

function press({ memoizedProps, return: parent }) {
  if (memoizedProps?.onPress) memoizedProps.onPress();
  else press(parent);
}

const withConstants = constants => ({ getConstants: () => constants });

const MODULES = {
  DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
  PlatformConstants: withConstants({
    Version: 36,
    osVersion: '26.0',
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  }),
  SourceCode: withConstants({ scriptURL: `file:///${bundle}` }),
  AppState: withConstants({ initialAppState: 'active' }),
  RNCSafeAreaContext: withConstants({
    initialWindowMetrics: {
      frame: { x: 0, y: 0, ...SCREEN },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
  }),
  StatusBarManager: withConstants({ HEIGHT: 24 }),
  SettingsManager: withConstants({ settings: {} }),
  Appearance: { getColorScheme: () => 'light' },
  ExceptionsManager: {
    reportException: ({ message, stack }) => fail({ message, at: stack[0] }),
  },
  NativeMicrotasksCxx: { queueMicrotask },
  RNCNetInfo: { getCurrentState: async () => ({ isConnected: true }) },
  RNKeychainManager: { getGenericPasswordForOptions: async () => false },
  NativeReactNativeFeatureFlagsCxx: new Proxy(
    {},
    { has: () => true, get: () => () => undefined },
  ),
  NativePerformanceCxx: null,
  RNSentry: null,
};

const phone = {
  setTimeout,
  clearTimeout,
  setInterval,
  clearInterval,
  requestAnimationFrame: draw => setTimeout(draw, 16, Date.now()),
  cancelAnimationFrame: clearTimeout,
  btoa,
  atob,
  TextEncoder,
  crypto: webcrypto,
  HermesInternal: agreeable({ hasPromise: () => true }),
  nativeLoggingHook: () => {},
  RN$Bridgeless: true,
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$registerCallableModule() {},
  nativeModuleProxy: new Proxy(
    {},
    {
      get: (_, module) =>
        MODULES[module] === null ? null : agreeable(MODULES[module]),
    },
  ),
  __nativeComponentRegistry__hasComponent: () => true,
  nativeFabricUIManager: agreeable({
    createNode(_tag, _view, _root, props, fiber) {
      if (GUEST_LINK.test(props?.text)) setTimeout(press, 1000, fiber);
      if (GUEST_TITLE.test(props?.text))
        setTimeout(() => process.exit(0), 1000);
      return {};
    },
  }),
  NitroModulesProxy: agreeable({
    version: require('react-native-nitro-modules/package.json').version,
    createHybridObject: () =>
      agreeable({
        createMMKV: () => agreeable({ getString() {}, getAllKeys: () => [] }),
      }),
  }),
  __workletsModuleProxy: agreeable({ synchronizableGetDirty: () => false }),
  __reanimatedModuleProxy: agreeable(),
};

setTimeout(fail, PATIENCE_MS, 'the sign-in screen never led to Impact');
process.on('uncaughtException', fail);
runInNewContext(readFileSync(bundle, 'utf8'), phone, {
  filename: bundle,
  displayErrors: false,
});
phone.RN$AppRegistry.runApplication(name, {
  rootTag: 1,
  initialProps: {},
  fabric: true,
});
