import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { IDLE_LIMIT_MS, SESSION_LIMIT_MS } from '../../domain/auth/rules';
import { MINUTE_MS } from '../../domain/calendar/days';
import { authApi } from './api/auth';
import { appStateChanged, selectOnline } from './reducers/connection';
import {
  selectComingEnd,
  selectSignedIn,
  sessionEnded,
  sessionOpened,
  warningChanged,
  type ComingEnd,
} from './reducers/session';
import type { Services } from './services';
import type { AppThunk, Listen } from './state';

export const END_WARNING_MS = 30_000;
export const KEEP_ALIVE_GAP_MS = 15_000;
const ACTIVITY_GRAIN_MS = 1000;

const activityNoted = createAction('session/activityNoted');

/** The nearer of a sign-in's two limits. */
export function nextEnd(saved: Services['saved']): ComingEnd {
  const now = Date.now();
  const lastActiveAt = saved.lastActiveAt.read() ?? now;
  // Turning the phone's clock back ends the sign-in too, or it would stretch the limits.
  const idleAt =
    now < lastActiveAt - MINUTE_MS ? now : lastActiveAt + IDLE_LIMIT_MS;
  const expiresAt = (saved.signedInAt.read() ?? now) + SESSION_LIMIT_MS;
  return idleAt < expiresAt
    ? { at: idleAt, reason: 'inactivity' }
    : { at: expiresAt, reason: 'expired' };
}

/** For real use only. Polling and refreshing never come here. */
export const noteActivity =
  (): AppThunk =>
  (dispatch, _, { saved }) => {
    const lastActiveAt = saved.lastActiveAt.read();
    if (lastActiveAt === undefined) return;
    const end = nextEnd(saved);
    if (end.at <= Date.now()) {
      dispatch(sessionEnded(end.reason));
    } else if (Math.abs(Date.now() - lastActiveAt) >= ACTIVITY_GRAIN_MS) {
      saved.lastActiveAt.write(Date.now());
      dispatch(activityNoted());
    }
  };

/** Timers stop in the background, so each step is decided from the saved moments. */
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
      const moments = [saved.signedInAt, saved.lastActiveAt];
      if (!selectSignedIn(getState())) {
        for (const moment of moments) moment.remove();
        return;
      }
      for (const moment of moments) {
        if (moment.read() === undefined) moment.write(Date.now());
      }

      let end = nextEnd(saved);
      while (end.at > Date.now()) {
        const leftMs = end.at - Date.now();
        const warning = leftMs <= END_WARNING_MS ? end : null;
        if (warning?.at !== selectComingEnd(getState())?.at) {
          dispatch(warningChanged(warning));
        }
        await delay(warning ? leftMs : leftMs - END_WARNING_MS);
        end = nextEnd(saved);
      }
      dispatch(sessionEnded(end.reason));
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
