import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Readable } from 'node:stream';
import type { AnswerOf, Endpoint, InputOf } from '../../domain/api/endpoint';
import type { Services } from '../services';

export interface SignedIn {
  customerId: string;
  tokenHash: Buffer;
}

export interface FileAnswer {
  content: Buffer | string | Readable;
  /** Offers the file as a download under this name. */
  fileName?: string;
}

export type Call<E extends Endpoint> = InputOf<E> &
  (E extends { access: 'customer' } ? SignedIn : unknown) &
  (E extends { consumes: string } ? { body: string } : unknown) & {
    request: Request;
    response: Response;
  };

type Answer<E extends Endpoint> = E extends { produces: string }
  ? FileAnswer
  : AnswerOf<E>;

export interface Route {
  endpoint: Endpoint;
  handle(call: object, services: Services): Promise<unknown>;
  /** For a protocol that prescribes its own error format. */
  onError?: ErrorRequestHandler;
}

/** The handler runs only once the caller is known and the input has passed its schemas. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>, services: Services) => Promise<NoInfer<Answer<E>>>,
  onError?: ErrorRequestHandler,
): Route => ({ endpoint, handle, onError });
