import { AppState, type AppStateStatus } from 'react-native';
import { accountsApi } from '../../../src/store/api/accounts';
import { watchPhone } from '../../../src/store/connectionWatch';
import { createStore } from '../../../src/store/createStore';
import { completeSignIn } from '../../../src/store/session';
import { memoryDevice } from './memoryDevice';
import { ANNA } from './scriptedServer';

/** The app without its screens. Starting it again on the same device is a restart. */
export function startStore(device = memoryDevice()) {
  const store = createStore(device);
  watchPhone(store, device);
  const onAppState = jest.mocked(AppState.addEventListener).mock.lastCall[1];
  const { listAccounts } = accountsApi.endpoints;

  return {
    ...store,
    device,
    setAppState: (status: AppStateStatus) => onAppState(status),
    signIn: (customer = ANNA, accessToken = 'token') =>
      store.dispatch(completeSignIn({ customer, accessToken })),
    loadAccounts: () => store.dispatch(listAccounts.initiate()),
    accounts: () => listAccounts.select()(store.getState()),
  };
}
