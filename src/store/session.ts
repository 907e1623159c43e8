import { signOut } from '../../domain/auth/api';
import type { Customer } from '../../domain/customers/customer';
import { answersRestored, api } from './api/api';
import { nextEnd } from './idleWatch';
import { answerShelf } from './keptAnswers';
import { customerChanged, preferencesReceived } from './reducers/preferences';
import { sessionEnded, sessionOpened } from './reducers/session';
import type { AppThunk, Listen } from './state';
import { wipeCustomerData } from './storage';

export const completeSignIn =
  (answer: { accessToken: string; customer: Customer }): AppThunk =>
  (dispatch, _, { device, saved, token }) => {
    const { accessToken, customer } = answer;
    if (saved.customer.read()?.id !== customer.id) {
      wipeCustomerData(device.vault);
      dispatch(customerChanged());
    }
    token.set(accessToken);
    saved.customer.write(customer);
    dispatch(preferencesReceived(customer));
    dispatch(sessionOpened(customer));
  };

/** At start-up: carries on with the sign-in that was open, unless its time ran out. */
export const resumeSession =
  (): AppThunk =>
  (dispatch, _, { saved, token }) => {
    const customer = saved.customer.read();
    const lastActiveAt = saved.lastActiveAt.read();
    const end = nextEnd(saved);
    if (!customer || lastActiveAt === undefined) token.set(null);
    else if (end.at <= Date.now()) dispatch(sessionEnded(end.reason));
    else dispatch(sessionOpened(customer));
  };

export function followSession(listen: Listen) {
  listen({
    actionCreator: sessionOpened,
    effect({ payload: customer }, { dispatch, extra: { device } }) {
      device.protectScreen(true);
      dispatch(
        answersRestored(answerShelf(device.vault, customer.id).readAll()),
      );
    },
  });

  listen({
    actionCreator: sessionEnded,
    async effect({ payload: reason }, { dispatch, extra }) {
      const { client, device, saved } = extra;
      const endedToken = extra.token.get();
      extra.token.set(null);
      dispatch(api.util.resetApiState());
      // Any other end only locks, so that the same customer finds a draft and its key again.
      if (reason === 'signedOut') {
        wipeCustomerData(device.vault);
        saved.customer.remove();
      }
      device.protectScreen(false);

      const token = await endedToken;
      await Promise.all([
        device.removeFiles(),
        token && reason !== 'expired' && client.send(signOut, {}, { token }),
      ]);
    },
  });
}
