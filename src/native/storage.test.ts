import ReactNativeBiometrics from 'react-native-biometrics';
import {
  getGenericPassword,
  items,
  setGenericPassword,
} from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import { secret } from './keychain';
import { openStorage } from './storage';

const mockFiles = new Map();

jest.mock('./crashReports', () => ({ reportError: jest.fn() }));
jest.mock('react-native-keychain', () =>
  require('../../dev/testing/app/fakeKeychain'),
);
jest.mock('react-native-biometrics', () =>
  require('../../dev/testing/app/fakeBiometrics'),
);
jest.mock('react-native-nitro-modules', () => ({}));
// MMKV's own memory store, made to outlive a restart.
jest.mock('react-native-mmkv', () => ({
  deleteMMKV: id => mockFiles.delete(id),
  createMMKV: jest.fn(({ id }) => {
    if (!mockFiles.has(id))
      mockFiles.set(
        id,
        jest.requireActual('react-native-mmkv').createMMKV({ id }),
      );
    return mockFiles.get(id);
  }),
}));

const vaultOptions = () =>
  createMMKV.mock.calls.findLast(([{ id }]) => id === 'vault')[0];

beforeEach(async () => {
  mockFiles.clear();
  const { vault, preferences } = await openStorage();
  vault.set('balance', '100');
  preferences.set('theme', 'dark');
  await secret('token').save('a token');
});

test('a restart finds the token, and opens the vault with the same full-length key', async () => {
  const first = vaultOptions();
  const { vault } = await openStorage();

  expect(vault.get('balance')).toBe('100');
  expect(await secret('token').read()).toBe('a token');
  expect(vaultOptions()).toEqual(first);
  expect(first.encryptionType).toBe('AES-256');
  expect(first.encryptionKey).toMatch(/^[\w+/]{32}$/);
});

test.each([
  ['missing', () => items.clear()],
  ['unreadable', () => getGenericPassword.mockRejectedValueOnce(new Error())],
])(
  'when the key is %s, the vault starts again and preferences stay',
  async (_, loseKey) => {
    const oldKey = vaultOptions().encryptionKey;
    loseKey();
    const { vault, preferences } = await openStorage();

    expect(vault.keys()).toEqual([]);
    expect(preferences.get('theme')).toBe('dark');
    expect(vaultOptions().encryptionKey).not.toBe(oldKey);
  },
);

test('the vault is encrypted even if the keychain refuses its key', async () => {
  items.clear();
  setGenericPassword.mockRejectedValueOnce(new Error());
  await openStorage();
  expect(vaultOptions().encryptionKey).toHaveLength(32);
});

test('a new install drops the token and the biometric key of the last one', async () => {
  const { deleteKeys } = new ReactNativeBiometrics();
  deleteKeys.mockClear();
  mockFiles.clear();
  await openStorage();

  expect(await secret('token').read()).toBeNull();
  expect(deleteKeys).toHaveBeenCalled();
});

test('secrets stay on this phone, out of iCloud, and need no prompt', () => {
  expect(setGenericPassword.mock.lastCall[2]).toStrictEqual({
    service: 'it.limpida.app.token',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
