import { v4 as randomUuid } from 'uuid';
import type { AppThunk } from './state';
import { ownedSlot } from './storage';

export interface Draft<Values> {
  read(): Values | undefined;
  save(values: Values): void;
  /** The same idempotency key for as long as the request is the same, across restarts too. */
  keyFor(request: unknown): string;
  /** Keeps the values, but makes the next request a new one. */
  forgetKey(): void;
  clear(): void;
}

interface SavedDraft<Values> {
  values?: Values;
  sent?: { request: string; key: string };
}

/** The signed-in customer's draft of that name, kept in the vault. */
export const openDraft =
  <Values>(name: string): AppThunk<Draft<Values>> =>
  (_, getState, { device }) => {
    const customerId = () => getState().session.customer?.id;
    const owner = customerId();
    // A form's last change can arrive after Sign out has wiped the vault.
    const place = () =>
      owner && owner === customerId()
        ? ownedSlot<SavedDraft<Values>>(device.vault, owner, `draft/${name}`)
        : undefined;
    const update = (change: SavedDraft<Values>) =>
      place()?.write({ ...place()?.read(), ...change });

    return {
      read: () => place()?.read()?.values,
      save: values => update({ values }),
      keyFor(body) {
        const request = JSON.stringify(body);
        const sent = place()?.read()?.sent;
        if (sent?.request === request) return sent.key;
        const key = randomUuid();
        update({ sent: { request, key } });
        return key;
      },
      forgetKey: () => update({ sent: undefined }),
      clear: () => place()?.remove(),
    };
  };
