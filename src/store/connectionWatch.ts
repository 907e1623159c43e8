import { setupListeners } from '@reduxjs/toolkit/query/react';
import type { Store } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import type { Device } from '../native/device';
import {
  appStateChanged,
  networkChanged,
  selectOnline,
  serverAnswered,
  serverLost,
} from './reducers/connection';
import { changed, type Listen, type RootState } from './state';

export const PROBE_GAP_MS = 3000;

const needsProbing = ({ connection }: RootState) =>
  connection.networkUp &&
  connection.appActive &&
  connection.server !== 'reachable';

/** Asks after a server that went quiet until it answers again. */
export function probeLostServer(listen: Listen) {
  listen({
    predicate: changed(needsProbing),
    async effect(
      _,
      { cancelActiveListeners, delay, dispatch, extra, getState, pause },
    ) {
      cancelActiveListeners();
      while (needsProbing(getState())) {
        await delay(PROBE_GAP_MS);
        const live = await pause(extra.client.isServerLive());
        dispatch(live ? serverAnswered() : serverLost());
      }
    },
  });
}

/** Follows the network and the foreground, refreshing what is on screen when either returns. */
export const watchPhone = (store: Store<RootState>, device: Device) =>
  setupListeners(store.dispatch, (dispatch, refetching) => {
    let online = selectOnline(store.getState());
    const stopFollowingStore = store.subscribe(() => {
      if (online === selectOnline(store.getState())) return;
      online = !online;
      dispatch(online ? refetching.onOnline() : refetching.onOffline());
    });
    const stopFollowingNetwork = device.watchNetwork(connected =>
      dispatch(networkChanged(connected)),
    );
    const appState = AppState.addEventListener('change', status => {
      const active = status === 'active';
      dispatch(appStateChanged(active));
      dispatch(active ? refetching.onFocus() : refetching.onFocusLost());
    });

    return () => {
      stopFollowingStore();
      stopFollowingNetwork();
      appState.remove();
    };
  });
