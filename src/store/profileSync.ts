import type { UnknownAction } from '@reduxjs/toolkit';
import { settingsApi } from './api/settings';
import { endEnrolment } from './enrolment';
import { selectEnrolledDeviceId } from './reducers';
import { preferencesReceived } from './reducers/preferences';
import { profileRefreshed, sessionOpened } from './reducers/session';
import { changed, type Listen } from './state';

const { getProfile, listEnrolledPhones } = settingsApi.endpoints;

const settles =
  ({ meta }: { meta: { requestId: string } }) =>
  (action: UnknownAction) =>
    (action.meta as typeof meta | undefined)?.requestId === meta.requestId;

/**
 * Takes up what changed on another phone or at the bank. An answer is dropped
 * if this phone changed the same thing while it was on its way.
 */
export function syncProfile(listen: Listen) {
  // These two subscriptions last until the sign-in's end resets the API's state.
  listen({
    actionCreator: sessionOpened,
    effect: (_, { dispatch }) => void dispatch(getProfile.initiate()),
  });
  listen({
    predicate: changed(selectEnrolledDeviceId),
    effect(_, { dispatch, getState }) {
      if (selectEnrolledDeviceId(getState())) {
        void dispatch(listEnrolledPhones.initiate());
      }
    },
  });

  listen({
    matcher: getProfile.matchPending,
    async effect(request, { dispatch, extra, getState, take }) {
      const { preferences } = getState();
      const [answer, state] = await take(settles(request));
      if (!getProfile.matchFulfilled(answer)) return;
      const customer = answer.payload;
      if (customer.id !== state.session.customer?.id) return;

      extra.saved.customer.write(customer);
      dispatch(profileRefreshed(customer));
      if (state.preferences === preferences) {
        dispatch(preferencesReceived(customer));
      }
    },
  });

  listen({
    matcher: listEnrolledPhones.matchPending,
    async effect(request, { dispatch, getState, take }) {
      const deviceId = selectEnrolledDeviceId(getState());
      const [answer, state] = await take(settles(request));
      const removed =
        deviceId &&
        deviceId === selectEnrolledDeviceId(state) &&
        listEnrolledPhones.matchFulfilled(answer) &&
        !answer.payload.items.some(phone => phone.id === deviceId);
      if (removed) await dispatch(endEnrolment());
    },
  });
}
