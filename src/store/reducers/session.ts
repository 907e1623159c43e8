import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Customer } from '../../../domain/customers/customer';

export type SessionEnd = 'signedOut' | 'inactivity' | 'expired';

export interface SessionState {
  customer: Customer | null;
  /** Why the last sign-in ended, for Welcome to explain. */
  endedBy: SessionEnd | null;
  /** When idleness will end this one, once that is near enough to warn of. */
  idleDeadline: number | null;
}

const initialState: SessionState = {
  customer: null,
  endedBy: null,
  idleDeadline: null,
};

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_, { payload }: PayloadAction<Customer>) => ({
      ...initialState,
      customer: payload,
    }),
    sessionEnded: (_, { payload }: PayloadAction<SessionEnd>) => ({
      ...initialState,
      endedBy: payload,
    }),
    profileRefreshed(state, { payload }: PayloadAction<Customer>) {
      state.customer = payload;
    },
    idleWarningChanged(state, { payload }: PayloadAction<number | null>) {
      state.idleDeadline = payload;
    },
  },
  selectors: {
    selectCustomer: state => state.customer,
    selectSignedIn: state => state.customer !== null,
    selectSessionEnd: state => state.endedBy,
    selectIdleDeadline: state => state.idleDeadline,
  },
});

export const {
  sessionOpened,
  sessionEnded,
  profileRefreshed,
  idleWarningChanged,
} = session.actions;
export const {
  selectCustomer,
  selectSignedIn,
  selectSessionEnd,
  selectIdleDeadline,
} = session.selectors;
