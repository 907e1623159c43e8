import type { KeyValueStore } from '../native/device';

/** Owns what anyone may read, such as articles. Any other owner is a customer's id. */
export const EVERYONE = 'public';

export interface Slot<Value> {
  read(): Value | undefined;
  write(value: Value): void;
  remove(): void;
}

export const slot = <Value>(
  store: KeyValueStore,
  key: string,
): Slot<Value> => ({
  read() {
    const text = store.get(key);
    return text === undefined ? undefined : (JSON.parse(text) as Value);
  },
  write: value => store.set(key, JSON.stringify(value)),
  remove: () => store.remove(key),
});

export const ownedSlot = <Value>(
  vault: KeyValueStore,
  owner: string,
  name: string,
) => slot<Value>(vault, `owned/${owner}/${name}`);

/** Removes every customer's cached answers and drafts. Public content stays. */
export function wipeCustomerData(vault: KeyValueStore) {
  for (const key of vault.keys()) {
    const [kind, owner] = key.split('/');
    if (kind === 'owned' && owner !== EVERYONE) vault.remove(key);
  }
}
