import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { IDLE_LIMIT_MS } from '../../domain/auth/rules';
import { MINUTE_MS } from '../../domain/calendar/days';
import { authApi } from './api/auth';
import { appStateChanged, selectOnline } from './reducers/connection';
import {
  idleWarningChanged,
  selectIdleDeadline,
  selectSignedIn,
  sessionEnded,
  sessionOpened,
} from './reducers/session';
import type { AppThunk, Listen } from './state';

export const IDLE_WARNING_MS = 30_000;
export const KEEP_ALIVE_GAP_MS = 15_000;
const ACTIVITY_GRAIN_MS = 1000;

const activityNoted = createAction('session/activityNoted');

/** Turning the phone's clock back ends the sign-in too, or it would stretch the limit. */
export function hasIdledOut(lastActiveAt: number) {
  const idleMs = Date.now() - lastActiveAt;
  return idleMs >= IDLE_LIMIT_MS || idleMs < -MINUTE_MS;
}

/** For real use only. Polling and refreshing never come here. */
export const noteActivity =
  (): AppThunk =>
  (dispatch, _, { saved }) => {
    const lastActiveAt = saved.lastActiveAt.read();
    if (lastActiveAt === undefined) return;
    if (hasIdledOut(lastActiveAt)) {
      dispatch(sessionEnded('inactivity'));
    } else if (Math.abs(Date.now() - lastActiveAt) >= ACTIVITY_GRAIN_MS) {
      saved.lastActiveAt.write(Date.now());
      dispatch(activityNoted());
    }
  };

/** Timers stop in the background, so each step is decided from the saved moment. */
export function watchIdleness(listen: Listen) {
  listen({
    matcher: isAnyOf(
      sessionOpened,
      sessionEnded,
      activityNoted,
      appStateChanged,
    ),
    async effect(
      _,
      { cancelActiveListeners, delay, dispatch, extra, getState },
    ) {
      cancelActiveListeners();
      const { saved } = extra;
      if (!selectSignedIn(getState())) {
        saved.lastActiveAt.remove();
        return;
      }
      const lastActiveAt = saved.lastActiveAt.read() ?? Date.now();
      saved.lastActiveAt.write(lastActiveAt);
      const deadline = lastActiveAt + IDLE_LIMIT_MS;

      while (!hasIdledOut(lastActiveAt)) {
        const leftMs = deadline - Date.now();
        const warning = leftMs <= IDLE_WARNING_MS ? deadline : null;
        if (warning !== selectIdleDeadline(getState())) {
          dispatch(idleWarningChanged(warning));
        }
        await delay(warning ? leftMs : leftMs - IDLE_WARNING_MS);
      }
      dispatch(sessionEnded('inactivity'));
    },
  });
}

/**
 * Every use is followed by a keep-alive, at once or when the gap since the last
 * one closes, so the server's five minutes never end before the app's.
 */
export function keepTokenAlive(listen: Listen) {
  let owed = false;
  let reporting = false;

  listen({
    actionCreator: sessionEnded,
    effect() {
      owed = false;
    },
  });

  listen({
    actionCreator: activityNoted,
    async effect(_, { condition, dispatch }) {
      owed = true;
      if (reporting) return;
      reporting = true;
      while (owed) {
        owed = false;
        void dispatch(
          authApi.endpoints.keepAlive.initiate(undefined, { track: false }),
        ).then(({ error }) => {
          if (error?.code && error.code !== 'unauthenticated')
            dispatch(activityNoted());
        });
        // Leaving the app stops its timers, so what is owed goes out then.
        await condition(
          (action, state, before) =>
            appStateChanged.match(action) ||
            (selectOnline(state) && !selectOnline(before)),
          KEEP_ALIVE_GAP_MS,
        );
      }
      reporting = false;
    },
  });
}
