import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A time-out only raises a doubt: the server may be slow, or gone. */
export type ServerStatus = 'reachable' | 'doubtful' | 'unreachable';

export const connection = createSlice({
  name: 'connection',
  initialState: {
    appActive: true,
    networkUp: true,
    server: 'reachable' as ServerStatus,
  },
  reducers: {
    appStateChanged(state, { payload }: PayloadAction<boolean>) {
      state.appActive = payload;
    },
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      if (payload && !state.networkUp) state.server = 'reachable';
      state.networkUp = payload;
    },
    serverAnswered(state) {
      state.server = 'reachable';
    },
    serverTimedOut(state) {
      if (state.server === 'reachable') state.server = 'doubtful';
    },
    serverLost(state) {
      state.server = 'unreachable';
    },
  },
  selectors: {
    selectAppActive: state => state.appActive,
    selectOnline: state => state.networkUp && state.server !== 'unreachable',
  },
});

export const {
  appStateChanged,
  networkChanged,
  serverAnswered,
  serverTimedOut,
  serverLost,
} = connection.actions;
export const { selectAppActive, selectOnline } = connection.selectors;
