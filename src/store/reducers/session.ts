import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Customer } from '../../../domain/customers/customer';

export type SessionEnd = 'signedOut' | 'inactivity' | 'expired';

export interface ComingEnd {
  at: number;
  reason: Exclude<SessionEnd, 'signedOut'>;
}

export interface SessionState {
  customer: Customer | null;
  /** Why the last sign-in ended, for Welcome to explain. */
  endedBy: SessionEnd | null;
  /** When and why this one will end, once that is near enough to warn of. */
  comingEnd: ComingEnd | null;
}

const initialState: SessionState = {
  customer: null,
  endedBy: null,
  comingEnd: null,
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
    warningChanged(state, { payload }: PayloadAction<ComingEnd | null>) {
      state.comingEnd = payload;
    },
  },
  selectors: {
    selectCustomer: state => state.customer,
    selectSignedIn: state => state.customer !== null,
    selectSessionEnd: state => state.endedBy,
    selectComingEnd: state => state.comingEnd,
  },
});

export const { sessionOpened, sessionEnded, profileRefreshed, warningChanged } =
  session.actions;
export const {
  selectCustomer,
  selectSignedIn,
  selectSessionEnd,
  selectComingEnd,
} = session.selectors;
