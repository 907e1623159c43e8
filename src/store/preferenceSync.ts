import { settingsApi } from './api/settings';
import { selectOnline } from './reducers/connection';
import { preferencesSent } from './reducers/preferences';
import { selectSignedIn } from './reducers/session';
import { changed, type Listen, type RootState } from './state';

const RETRY_GAP_MS = 30_000;

const hasChoicesToSend = (state: RootState) =>
  selectSignedIn(state) &&
  selectOnline(state) &&
  Object.keys(state.preferences.unsent).length > 0;

/** A choice shows at once and is saved on the phone; the server hears of it when it can. */
export function syncPreferences(listen: Listen) {
  listen({
    predicate: changed(state => state.preferences),
    effect: (_, { extra, getState }) =>
      extra.saved.preferences.write(getState().preferences),
  });

  listen({
    predicate: changed(hasChoicesToSend),
    async effect(
      _,
      { cancelActiveListeners, delay, dispatch, getState, pause },
    ) {
      cancelActiveListeners();
      // One call at a time, so that an earlier choice cannot overtake a later one.
      while (hasChoicesToSend(getState())) {
        const body = getState().preferences.unsent;
        const { error } = await pause(
          dispatch(
            settingsApi.endpoints.savePreferences.initiate(
              { body },
              { track: false },
            ),
          ),
        );
        if (error) await delay(RETRY_GAP_MS);
        else if (getState().preferences.unsent === body)
          dispatch(preferencesSent());
      }
    },
  });
}
