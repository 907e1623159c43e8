import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const NAMES = ['token', 'vaultKey', 'enrolledBiometrics'] as const;

/** One value in the keychain. It asks for no prompt and never leaves this phone. */
export function secret(name: (typeof NAMES)[number]) {
  const service = `it.limpida.app.${name}`;
  return {
    /** A value that cannot be read any more counts as missing. */
    read: () =>
      getGenericPassword({ service }).then(
        item => (item ? item.password : null),
        () => null,
      ),

    async save(value: string) {
      await setGenericPassword(name, value, {
        service,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async clear() {
      await resetGenericPassword({ service });
    },
  };
}

export const clearSecrets = () =>
  Promise.all(NAMES.map(name => secret(name).clear()));
