import type { AnySchema, InferType } from './yup';

/** Who may call: anyone, a signed-in customer, the bank's systems, or another bank. */
export type Access = 'public' | 'customer' | 'backoffice' | 'network';

/** One HTTP call, declared once for the server, the app and the OpenAPI file. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: AnySchema;
  query?: AnySchema;
  body?: AnySchema;
  /** The body is XML text in place of JSON. */
  consumes?: 'application/xml';
  /** The call must carry an Idempotency-Key header. */
  idempotent?: true;
  /** A call with neither `response` nor `produces` answers 204. */
  response?: AnySchema;
  /** The media type of an answer that is a file. */
  produces?: string;
  status?: 201;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared) =>
  declared;

type Part<E, Name extends string> =
  E extends Record<Name, infer S extends AnySchema>
    ? Record<Name, InferType<S>>
    : unknown;

export type InputOf<E extends Endpoint> = Part<E, 'params'> &
  Part<E, 'query'> &
  Part<E, 'body'> &
  (E extends { idempotent: true } ? { idempotencyKey: string } : unknown);

export type AnswerOf<E extends Endpoint> = E extends {
  response: infer S extends AnySchema;
}
  ? InferType<S>
  : void;
