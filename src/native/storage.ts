import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import { biometrics } from './biometrics';
import { reportError } from './crashReports';
import type { KeyValueStore } from './device';
import { clearSecrets, secret } from './keychain';

// The phone has both, but React Native's types leave them out.
declare const btoa: (binary: string) => string;
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const VAULT_ID = 'vault';

// MMKV takes the key's first 32 characters, and base64 fits 24 bytes into them.
const KEY_BYTES = 24;

const asStore = (mmkv: MMKV): KeyValueStore => ({
  get: key => mmkv.getString(key),
  set: (key, value) => mmkv.set(key, value),
  remove: key => void mmkv.remove(key),
  keys: () => mmkv.getAllKeys(),
  clear: () => mmkv.clearAll(),
});

/** The iOS keychain outlives the app, so a new install starts by emptying it. */
async function forgetEarlierInstall() {
  const install = createMMKV({ id: 'install' });
  if (install.contains('hasRun')) return;
  await Promise.all([clearSecrets(), biometrics.deleteKey()]).catch(
    reportError,
  );
  install.set('hasRun', true);
}

async function vaultKey() {
  const stored = secret('vaultKey');
  const known = await stored.read();
  if (known) return known;

  deleteMMKV(VAULT_ID);
  const bytes = crypto.getRandomValues(new Uint8Array(KEY_BYTES));
  const key = btoa(String.fromCharCode(...bytes));
  // If the keychain refuses, the vault is still encrypted and lasts for this run.
  await stored.save(key).catch(reportError);
  return key;
}

export async function openStorage() {
  await forgetEarlierInstall();
  const encryptionKey = await vaultKey();
  return {
    preferences: asStore(createMMKV({ id: 'preferences' })),
    vault: asStore(
      createMMKV({ id: VAULT_ID, encryptionKey, encryptionType: 'AES-256' }),
    ),
  };
}
