import type { Device, KeyValueStore } from '../../../src/native/device';

type Entries = Record<string, string | undefined>;

function section(entries: Entries, prefix: string): KeyValueStore {
  const store: KeyValueStore = {
    get: key => entries[prefix + key],
    set: (key, value) => void (entries[prefix + key] = value),
    remove: key => void Reflect.deleteProperty(entries, prefix + key),
    keys: () =>
      Object.keys(entries)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    clear: () => store.keys().forEach(store.remove),
  };
  return store;
}

/** The phone's three stores, unencrypted, inside local storage or any plain object. */
export function storesIn(
  entries: Entries,
): Pick<Device, 'preferences' | 'vault' | 'token'> {
  const keychain = section(entries, 'keychain/');
  return {
    preferences: section(entries, 'preferences/'),
    vault: section(entries, 'vault/'),
    token: {
      read: async () => keychain.get('token') ?? null,
      save: async token => keychain.set('token', token),
      clear: async () => keychain.clear(),
    },
  };
}
