import type { Customer } from '../../domain/customers/customer';
import { enrolmentEnded } from './reducers/enrolment';
import { changed, type AppThunk, type Listen } from './state';

/** The customer whose locked data this phone's biometrics may open. */
export const findUnlockableCustomer =
  (): AppThunk<Customer | undefined> =>
  (_, getState, { saved }) => {
    const customer = saved.customer.read();
    return customer?.id === getState().enrolment?.customerId
      ? customer
      : undefined;
  };

export const endEnrolment =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, { device }) => {
    dispatch(enrolmentEnded());
    return device.biometrics.deleteKey();
  };

export function saveEnrolment(listen: Listen) {
  listen({
    predicate: changed(state => state.enrolment),
    effect: (_, { extra, getState }) =>
      extra.saved.enrolment.write(getState().enrolment),
  });
}
