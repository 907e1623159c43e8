import type { Customer } from '../../domain/customers/customer';
import type { Language } from '../../domain/language';
import type { Device } from '../../src/native/device';
import { savedState } from '../../src/store/savedState';

/** Leaves on a phone what a sign-in of a moment ago would have, so that the app starts on Home. */
export async function rememberSignIn(
  device: Pick<Device, 'preferences' | 'vault' | 'token'>,
  { accessToken, customer }: { accessToken: string; customer: Customer },
  language: Language,
) {
  const saved = savedState(device);
  saved.customer.write(customer);
  saved.lastActiveAt.write(Date.now());
  saved.preferences.write({
    theme: customer.theme,
    accent: customer.accent,
    language,
    amountsHidden: false,
    unsent: language === customer.language ? {} : { language },
  });
  await device.token.save(accessToken);
}
