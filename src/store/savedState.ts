import type { Customer } from '../../domain/customers/customer';
import type { Device } from '../native/device';
import type { Enrolment } from './reducers/enrolment';
import type { PreferencesState } from './reducers/preferences';
import { slot } from './storage';

/** What a restart finds on the phone, besides the token in the keychain. */
export const savedState = ({
  preferences,
  vault,
}: Pick<Device, 'preferences' | 'vault'>) => ({
  preferences: slot<PreferencesState>(preferences, 'preferences'),
  enrolment: slot<Enrolment | null>(vault, 'enrolment'),
  /** Whose data the vault holds. Outlives a lock, but not Sign out. */
  customer: slot<Customer>(vault, 'customer'),
  /** These two are present only while a sign-in is open. */
  signedInAt: slot<number>(vault, 'signedInAt'),
  lastActiveAt: slot<number>(vault, 'lastActiveAt'),
});
