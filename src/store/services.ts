import type { Device } from '../native/device';
import { createClient } from './api/client';
import { savedState } from './savedState';

/** Reads the keychain once, and writes to it in the order asked. */
function keepToken({ token: keychain, reportError }: Device) {
  let current = keychain.read().catch(() => null);
  let writes: Promise<unknown> = current;
  return {
    get: () => current,
    set(token: string | null) {
      current = Promise.resolve(token);
      writes = writes
        .then(() => (token ? keychain.save(token) : keychain.clear()))
        .catch(reportError);
    },
  };
}

/** What thunks and middleware are handed. */
export const createServices = (device: Device) => ({
  device,
  client: createClient(device.serverUrl),
  token: keepToken(device),
  saved: savedState(device),
});

export type Services = ReturnType<typeof createServices>;
