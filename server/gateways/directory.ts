import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import { line } from '../../domain/api/schemas';
import { boolean, object, type InferType } from '../../domain/api/yup';
import { MINUTE_MS } from '../../domain/calendar/days';
import { bic } from '../../domain/transfers/network';
import { GatewayError, type Gateway } from './gateway';

const TIMEOUT_MS = 2000;
const FRESH_FOR_MS = 15 * MINUTE_MS;
const CACHED_IBANS = 50_000;

const entrySchema = object({
  bank: object({
    name: line(140),
    bic: bic().length(11),
    instantReachable: boolean().required(),
    verifiesPayees: boolean().required(),
  })
    .defined()
    .nullable(),
});
type Entry = InferType<typeof entrySchema>;

const caches = new WeakMap<Gateway, LRUCache<string, Entry>>();

// By IBAN, because only the directory knows which part of one names the bank.
const newCache = (gateway: Gateway) =>
  new LRUCache<string, Entry>({
    max: CACHED_IBANS,
    ttl: FRESH_FOR_MS,
    allowStaleOnFetchRejection: true,
    fetchMethod: iban =>
      gateway.json(
        {
          path: '/lookups',
          body: { iban },
          idempotencyKey: randomUUID(),
          timeoutMs: TIMEOUT_MS,
        },
        entrySchema,
      ),
  });

/** Gives null for an IBAN that belongs to no bank in the scheme. */
export async function findBank(gateway: Gateway, iban: string) {
  const cache = caches.get(gateway) ?? newCache(gateway);
  caches.set(gateway, cache);
  // If the directory is silent, this gives its last answer, or nothing.
  const entry = await cache.fetch(iban);
  if (!entry) throw new GatewayError('directory', 'unreachable');
  return entry.bank;
}
