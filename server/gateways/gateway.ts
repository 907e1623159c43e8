import { EventEmitter } from 'node:events';
import { Pool } from 'undici';
import type { Schema } from '../../domain/api/yup';
import type { Settings } from '../environment';

export const GATEWAY_NAMES = [
  'sms',
  'directory',
  'vop',
  'clearing',
  'topup',
  'billers',
  'tax',
  'market',
] as const;
export type GatewayName = (typeof GATEWAY_NAMES)[number];

export const GATEWAY_TIMEOUT_MS = 8000;

/** No usable answer came. Whether the other side acted is unknown. */
export class GatewayError extends Error {
  override name = 'GatewayError';

  constructor(
    readonly gateway: GatewayName,
    readonly code: string,
  ) {
    super(`The ${gateway} gateway gave no usable answer (${code})`);
  }
}

interface GatewayCall<Body> {
  path: string;
  /** Sent with POST; a call without one is a GET. */
  body?: Body;
  /** The same for every repeat of the same request. */
  idempotencyKey: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** Both calls throw a GatewayError for silence, a status outside 2xx or a garbled answer. */
export interface Gateway {
  text(call: GatewayCall<string>): Promise<string>;
  json<Answer>(
    call: GatewayCall<object>,
    answerSchema: Schema<Answer>,
  ): Promise<Answer>;
}

export type Gateways = Record<GatewayName, Gateway>;

function connect(name: GatewayName, address: string, key: string): Gateway {
  const { origin, pathname } = new URL(address);
  const basePath = pathname.replace(/\/$/, '');
  const pool = new Pool(origin);

  async function exchange(call: GatewayCall<string>, signal: EventEmitter) {
    const answer = await pool.request({
      path: basePath + call.path,
      method: call.body === undefined ? 'GET' : 'POST',
      body: call.body,
      headers: {
        authorization: `Bearer ${key}`,
        'idempotency-key': call.idempotencyKey,
        ...call.headers,
      },
      signal,
    });
    return { status: answer.statusCode, body: await answer.body.text() };
  }

  const text = (call: GatewayCall<string>) =>
    new Promise<string>((resolve, reject) => {
      const fail = (code: string) => reject(new GatewayError(name, code));
      const signal = new EventEmitter();
      // undici heeds a signal only once it has connected, so the time-out does not wait for it.
      const deadline = setTimeout(() => {
        fail('timeout');
        signal.emit('abort');
      }, call.timeoutMs ?? GATEWAY_TIMEOUT_MS);
      exchange(call, signal)
        .then(({ status, body }) =>
          status < 300 ? resolve(body) : fail(`status ${status}`),
        )
        .catch(() => fail('unreachable'))
        .finally(() => clearTimeout(deadline));
    });

  return {
    text,
    async json(call, answerSchema) {
      const answer = await text({
        ...call,
        body: call.body && JSON.stringify(call.body),
        headers: { 'content-type': 'application/json', ...call.headers },
      });
      try {
        return answerSchema.validateSync(JSON.parse(answer), {
          stripUnknown: true,
        });
      } catch {
        throw new GatewayError(name, 'garbled');
      }
    },
  };
}

export const connectGateways = (settings: Settings) =>
  Object.fromEntries(
    GATEWAY_NAMES.map(name => {
      const prefix = name.toUpperCase() as Uppercase<GatewayName>;
      return [
        name,
        connect(name, settings[`${prefix}_URL`], settings[`${prefix}_KEY`]),
      ];
    }),
  ) as Gateways;
