import { randomUUID } from 'node:crypto';
import { request } from 'undici';
import type { AnswerOf, Endpoint, InputOf } from '../domain/api/endpoint';
import type { ProblemBody } from '../domain/api/problem';

export interface Reply<Body = unknown> {
  status: number;
  headers: Record<string, string | string[] | undefined>;
  /** Parsed if it is JSON; otherwise its bytes. */
  body: Body;
}

/** A call that was expected to succeed did not. It carries the problem's fields. */
export class Refusal extends Error {
  declare status: number;
  declare code?: ProblemBody['code'];

  constructor(call: string, { status, body }: Reply) {
    super(
      `${call} answered ${status} ${Buffer.isBuffer(body) ? body : JSON.stringify(body)}`,
    );
    Object.assign(this, Buffer.isBuffer(body) ? {} : body, { status });
  }
}

export interface LooseInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
}

type Headers = Record<string, string>;
type Input<E extends Endpoint> = Omit<InputOf<E>, 'idempotencyKey'> & {
  idempotencyKey?: string;
};
type Answer<E extends Endpoint> = E extends { produces: string }
  ? Buffer
  : AnswerOf<E>;

export function pathOf(
  endpoint: Endpoint,
  { params = {}, query = {} }: LooseInput,
) {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value ?? []].flat().map(item => [name, String(item)]),
    ),
  );
  return search.size ? `${path}?${search}` : path;
}

export function httpClient(baseUrl: string, bearer?: string) {
  /** Gives the reply whatever its status. A text body is sent as it is. */
  async function send<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Headers,
  ) {
    const reply = await request(baseUrl + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.body.arrayBuffer());
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    } as Reply<Body>;
  }

  async function succeed<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Headers,
  ) {
    const reply = await send<Body>(method, path, body, headers);
    if (reply.status >= 300) throw new Refusal(`${method} ${path}`, reply);
    return reply.body;
  }

  return {
    url: baseUrl,
    send,
    get: <Body>(path: string) => succeed<Body>('GET', path),
    put: <Body>(path: string, body: unknown) =>
      succeed<Body>('PUT', path, body),
    post: <Body>(path: string, body?: unknown, headers?: Headers) =>
      succeed<Body>('POST', path, body, headers),
    /** Calls an endpoint of the contract, and throws a Refusal unless it succeeds. */
    call<E extends Endpoint>(endpoint: E, typedInput?: Input<E>) {
      const input: LooseInput = typedInput ?? {};
      return succeed<Answer<E>>(
        endpoint.method,
        pathOf(endpoint, input),
        input.body,
        endpoint.idempotent && {
          'idempotency-key': input.idempotencyKey ?? randomUUID(),
        },
      );
    },
  };
}

export type HttpClient = ReturnType<typeof httpClient>;
