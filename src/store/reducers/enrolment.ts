import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whose the phone's one biometric key is, and the server's id for it. */
export interface Enrolment {
  customerId: string;
  deviceId: string;
}

export const enrolment = createSlice({
  name: 'enrolment',
  initialState: null as Enrolment | null,
  reducers: {
    enrolled: (_, { payload }: PayloadAction<Enrolment>) => payload,
    enrolmentEnded: () => null,
  },
});

export const { enrolled, enrolmentEnded } = enrolment.actions;
