import {
  isFulfilled,
  isPending,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query/react';
import type { KeyValueStore } from '../native/device';
import { answersRestored, api, type CachedAnswers } from './api/api';
import type { CallMeta } from './api/baseQuery';
import type { AppThunk, RootState } from './state';
import { EVERYONE, ownedSlot } from './storage';

export const MAX_KEPT_ANSWERS = 60;
export const MAX_KEPT_CHARACTERS = 1_000_000;

type Answer = NonNullable<CachedAnswers[string]>;

interface QueryMeta {
  /** `direction` marks a call for a further page, which leaves the kept one as it is. */
  arg?: { queryCacheKey?: string; direction?: string };
  baseQueryMeta?: CallMeta;
}

/** One owner's answers in the vault. The oldest make room for new ones. */
export function answerShelf(vault: KeyValueStore, owner: string) {
  const index = ownedSlot<{ key: string; size: number }[]>(
    vault,
    owner,
    'answers',
  );
  const place = (key: string) =>
    ownedSlot<Answer>(vault, owner, `answer/${key}`);
  const entries = () => index.read() ?? [];

  return {
    read: (key: string) => place(key).read(),

    readAll: (): CachedAnswers =>
      Object.fromEntries(entries().map(({ key }) => [key, place(key).read()])),

    write(key: string, answer: Answer) {
      place(key).write(answer);
      const newestFirst = [
        { key, size: JSON.stringify(answer).length },
        ...entries().filter(entry => entry.key !== key),
      ];
      const kept = [];
      let room = MAX_KEPT_CHARACTERS;
      for (const entry of newestFirst) {
        if (entry.size <= room && kept.length < MAX_KEPT_ANSWERS) {
          kept.push(entry);
          room -= entry.size;
        } else {
          place(entry.key).remove();
        }
      }
      index.write(kept);
    },

    clear() {
      for (const { key } of entries()) place(key).remove();
      index.remove();
    },
  };
}

export const forgetAnswers =
  (): AppThunk =>
  (dispatch, _, { device, saved }) => {
    for (const owner of [EVERYONE, saved.customer.read()?.id]) {
      if (owner) answerShelf(device.vault, owner).clear();
    }
    dispatch(api.util.resetApiState());
  };

const isPaged = (data: unknown): data is InfiniteData<unknown, unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPageOf = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

/**
 * Saves the answers of calls marked `keep`, and hands one back, with its own
 * timestamp, whenever its query starts with nothing in memory.
 */
export const keptAnswers =
  (vault: KeyValueStore): Middleware<object, RootState> =>
  ({ dispatch, getState }) =>
  next =>
  action => {
    const meta = (action as UnknownAction).meta as QueryMeta | undefined;
    const key = meta?.arg?.queryCacheKey;
    if (!key) return next(action);

    const inMemory = () => getState().api.queries[key];
    const reader = getState().session.customer?.id ?? EVERYONE;

    if (isPending(action) && inMemory()?.data === undefined) {
      const kept =
        answerShelf(vault, reader).read(key) ??
        answerShelf(vault, EVERYONE).read(key);
      if (kept) dispatch(answersRestored({ [key]: kept }));
    }

    const result = next(action);

    const owner = meta?.baseQueryMeta?.keepFor;
    const answer = inMemory();
    if (
      isFulfilled(action) &&
      !meta?.arg?.direction &&
      answer?.status === 'fulfilled' &&
      (owner === reader || owner === EVERYONE)
    ) {
      answerShelf(vault, owner).write(key, {
        ...answer,
        data: firstPageOf(answer.data),
      } as Answer);
    }
    return result;
  };
