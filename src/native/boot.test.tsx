import NetInfo from '@react-native-community/netinfo';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('react-native-keychain', () =>
  require('../../dev/testing/app/fakeKeychain'),
);
jest.mock('react-native-biometrics', () =>
  require('../../dev/testing/app/fakeBiometrics'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-capture-protection', () => ({}));
jest.mock('react-native-share', () => ({}));

const mockLoaded = jest.fn();
jest.mock('@shopify/react-native-skia', () => mockLoaded('charts'));
jest.mock('react-native-vision-camera', () => mockLoaded('camera'));
jest.mock('react-native-webview', () => mockLoaded('PDF'));

test('index.js starts on the sign-in screen, with no charts, PDF or camera loaded', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');

  const [name, getRoot] = register.mock.calls.at(-1);
  const Root = getRoot();
  await renderAsync(<Root />);

  expect(name).toBe('Limpida');
  expect(
    await screen.findByLabelText(/Codice cliente|Customer code/),
  ).toBeOnTheScreen();
  expect(mockLoaded).not.toHaveBeenCalled();
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});
