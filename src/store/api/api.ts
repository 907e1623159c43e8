import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import type { AnswerOf, Endpoint, InputOf } from '../../../domain/api/endpoint';
import { baseQuery, type Call } from './baseQuery';
import type { CallInput, FileAnswer } from './client';

type ApiState = CombinedState<EndpointDefinitions, 'Money', 'api'>;
export type CachedAnswers = ApiState['queries'];

export const answersRestored = createAction<CachedAnswers>('answers/restored');

/** Each area injects its own calls. Whatever a payment can change provides `Money`. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Money'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // By default, one slow call would hold back the refresh of every balance.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: action =>
    answersRestored.match(action)
      ? ({
          queries: action.payload,
          mutations: {},
          provided: { tags: {}, keys: {} },
        } as ApiState)
      : undefined,
  endpoints: () => ({}),
});

export const moneyMoved = () => api.util.invalidateTags(['Money']);

type Input<E extends Endpoint> = unknown extends InputOf<E> ? void : InputOf<E>;

type Answer<E extends Endpoint> = E extends { produces: string }
  ? FileAnswer
  : AnswerOf<E>;

interface CallOptions<E extends Endpoint> {
  /** Keeps the last answer in the vault, to show at start-up and offline. */
  keep?: boolean | ((input: Input<E>) => boolean);
}

/** Turns an endpoint of the contract into a query's or a mutation's definition. */
export const call = <E extends Endpoint, Result = Answer<E>>(
  endpoint: E,
  { keep = false }: CallOptions<E> = {},
) => ({
  query: (input: Input<E>): Call => ({
    endpoint,
    input: (input ?? {}) as CallInput,
    keep: typeof keep === 'function' ? keep(input) : keep,
  }),
  transformResponse: (answer: unknown) => answer as NoInfer<Result>,
});

// Each page that arrives costs a few frames, so those met while scrolling are long.
const LATER_PAGE_SIZE = 100;

/** The same for an infinite query over a list with a cursor. Only its first page is kept. */
export function pages<E extends Endpoint>(
  endpoint: E,
  options?: CallOptions<E>,
) {
  const { query, transformResponse } = call(endpoint, options);
  return {
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page: Answer<E>) =>
        (page as { nextCursor?: string }).nextCursor,
    },
    query(page: { queryArg: Input<E>; pageParam: string }): Call {
      const { input, keep } = query(page.queryArg);
      const cursor = page.pageParam;
      const place = cursor ? { cursor, limit: LATER_PAGE_SIZE } : {};
      return {
        endpoint,
        input: { ...input, query: { ...place, ...input.query } },
        keep,
      };
    },
    transformResponse,
  };
}
