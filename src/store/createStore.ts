import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Device } from '../native/device';
import { api } from './api/api';
import { probeLostServer } from './connectionWatch';
import { saveEnrolment } from './enrolment';
import { keepTokenAlive, watchIdleness } from './idleWatch';
import { keptAnswers } from './keptAnswers';
import { syncPreferences } from './preferenceSync';
import { syncProfile } from './profileSync';
import { firstPreferences } from './reducers/preferences';
import { createServices, type Services } from './services';
import { followSession, resumeSession } from './session';
import { rootReducer, type AppDispatch, type RootState } from './state';

const LISTENERS = [
  followSession,
  watchIdleness,
  keepTokenAlive,
  probeLostServer,
  syncPreferences,
  syncProfile,
  saveEnrolment,
];

/** Synchronous, so that the first frame has its theme, language and cached balances. */
export function createStore(device: Device) {
  const services = createServices(device);
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
    onError: error => device.reportError(error),
  });
  for (const start of LISTENERS) start(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      preferences:
        services.saved.preferences.read() ?? firstPreferences(device.language),
      enrolment: services.saved.enrolment.read(),
    },
    devTools: __DEV__,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk the whole state on each action, which stalls a long list of movements.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(keptAnswers(device.vault), api.middleware),
  });
  store.dispatch(resumeSession());
  return store;
}
