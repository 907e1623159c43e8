import * as auth from '../../../domain/auth/api';
import { createCustomer } from '../../../domain/customers/backoffice';
import * as settings from '../../../domain/settings/api';
import * as backoffice from '../../../domain/settings/backoffice';
import { enrolPhone, newPhoneKey } from '../enrolPhone';
import { byId, idOf, newNumber, sample, type Scene } from './sample';

const phoneKey = newPhoneKey();
const PHONE = { name: 'Pixel 9', publicKey: phoneKey.publicKey };
const NEW_PASSWORD = 'tutta un’altra frase';

const credentials = ({ customer: { customerCode, password } }: Scene) => ({
  body: { customerCode, password },
});

const beginSignIn = async (scene: Scene) => ({
  body: await scene.customer.proofFor(
    await scene.customer.call(auth.signIn, credentials(scene)),
  ),
});

const passwordChange = ({ customer }: Scene) => ({
  body: { currentPassword: customer.password, newPassword: NEW_PASSWORD },
});

export const accessSamples = [
  sample(auth.signIn, credentials),
  sample(auth.verifySignIn, beginSignIn),
  sample(auth.resendSignInCode, async scene => ({
    body: { challengeId: (await beginSignIn(scene)).body.challengeId },
  })),
  sample(
    createCustomer,
    ({ customer: { password, fullName, taxCode, phone, email } }) => ({
      body: {
        customerCode: newNumber(),
        password,
        fullName,
        taxCode,
        phone,
        email,
      },
    }),
  ),
  sample(settings.savePreferences, () => ({
    body: { theme: 'dark' as const },
  })),
  sample(settings.challengePasswordChange, passwordChange),
  sample(settings.changePassword, async scene => {
    const challenge = await scene.customer.call(
      settings.challengePasswordChange,
      passwordChange(scene),
    );
    return {
      body: {
        newPassword: NEW_PASSWORD,
        ...(await scene.customer.proofFor(challenge)),
      },
    };
  }),
  sample(settings.challengeEnrolment, () => ({ body: PHONE })),
  sample(settings.enrolPhone, async ({ customer }) => {
    const challenge = await customer.call(settings.challengeEnrolment, {
      body: PHONE,
    });
    return { body: { ...PHONE, ...(await customer.proofFor(challenge)) } };
  }),
  ...byId(
    ({ customer }) => enrolPhone(customer, PHONE.name, phoneKey),
    settings.removeEnrolledPhone,
  ),
  sample(backoffice.resetPassword, ({ customer }) => ({
    params: idOf(customer),
    body: { password: NEW_PASSWORD },
  })),
  sample(backoffice.changeSmsNumber, ({ customer }) => ({
    params: idOf(customer),
    body: { phone: '+393331234567' },
  })),
  sample(backoffice.setAccess, ({ customer }) => ({
    params: idOf(customer),
    body: { blocked: true },
  })),
];
