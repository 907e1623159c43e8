import type { StateFromReducersMapObject } from '@reduxjs/toolkit';
import { connection } from './connection';
import { enrolment } from './enrolment';
import { preferences } from './preferences';
import { session } from './session';

export const reducers = {
  connection: connection.reducer,
  enrolment: enrolment.reducer,
  preferences: preferences.reducer,
  session: session.reducer,
};

/** The state without the server's answers. */
export type LocalState = StateFromReducersMapObject<typeof reducers>;

/** This phone's id among the signed-in customer's enrolled ones. */
export const selectEnrolledDeviceId = (state: LocalState) =>
  state.enrolment?.customerId === state.session.customer?.id
    ? state.enrolment?.deviceId
    : undefined;
