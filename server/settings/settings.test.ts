import { expect, test } from 'vitest';
import { actAsCustomer } from '../../dev/actAsCustomer';
import { bankForTests } from '../../dev/testing/bankForTests';
import { enrolPhone } from '../../dev/testing/enrolPhone';
import { wrongProof } from '../../dev/testing/wrongProof';
import { signIn, verifySignIn } from '../../domain/auth/api';
import { getProfile } from '../../domain/customers/api';
import {
  challengePasswordChange,
  changePassword,
  savePreferences,
} from '../../domain/settings/api';
import {
  changeSmsNumber,
  resetPassword,
  setAccess,
} from '../../domain/settings/backoffice';

const bank = bankForTests();
const newPassword = 'un’altra frase ancora';

const beginChange = async (customer, currentPassword = customer.password) =>
  customer.proofFor(
    await customer.call(challengePasswordChange, {
      body: { currentPassword, newPassword },
    }),
  );

const refusal = (call, code) => expect(call).rejects.toMatchObject({ code });

test('a preference changes alone, and the next SMS follows the language', async () => {
  const anna = await bank.newCustomer();
  await anna.call(savePreferences, { body: { theme: 'dark' } });
  await anna.call(savePreferences, { body: { language: 'en' } });
  expect(await anna.call(getProfile)).toMatchObject({
    theme: 'dark',
    accent: 'blue',
    language: 'en',
  });

  await beginChange(anna);
  expect((await anna.lastSms()).text).toContain('to change your password');
  await expect(
    anna.call(savePreferences, { body: { accent: 'pink' } }),
  ).rejects.toMatchObject({ fields: { accent: 'invalid' } });
});

test('a new password ends the other sign-ins and keeps this one', async () => {
  const anna = await bank.newCustomer();
  const otherPhone = actAsCustomer(bank, anna);
  await otherPhone.signIn();

  const proof = await beginChange(anna);
  await refusal(
    anna.call(changePassword, { body: { newPassword, ...wrongProof(proof) } }),
    'wrongCode',
  );
  await otherPhone.call(getProfile);
  await anna.call(changePassword, { body: { newPassword, ...proof } });

  expect(await anna.call(getProfile)).toMatchObject({ id: anna.id });
  await refusal(otherPhone.call(getProfile), 'unauthenticated');
  await refusal(otherPhone.signIn(), 'wrongCredentials');
  await actAsCustomer(bank, { ...anna, password: newPassword }).signIn();
});

test('the code is good for that password and that customer alone', async () => {
  const [anna, bruno] = [await bank.newCustomer(), await bank.newCustomer()];
  const proof = await beginChange(anna);
  await refusal(
    anna.call(changePassword, {
      body: { newPassword: 'a different one', ...proof },
    }),
    'challengeInvalid',
  );
  await refusal(
    bruno.call(changePassword, { body: { newPassword, ...proof } }),
    'challengeInvalid',
  );
});

test.each([
  ['short', 'passwordTooShort'],
  ['una frase lunga', 'passwordUnchanged'],
])('the new password "%s" is refused as %s', async (chosen, code) => {
  const anna = await bank.newCustomer();
  await expect(
    anna.call(challengePasswordChange, {
      body: { currentPassword: anna.password, newPassword: chosen },
    }),
  ).rejects.toMatchObject({ fields: { newPassword: code } });
});

test('a wrong current password counts toward the lock, and is no 401', async () => {
  const anna = await bank.newCustomer();
  for (const triesLeft of [4, 3, 2, 1]) {
    await expect(beginChange(anna, 'a guess')).rejects.toMatchObject({
      status: 422,
      code: 'wrongPassword',
      triesLeft,
    });
  }
  await refusal(beginChange(anna, 'a guess'), 'locked');
  await refusal(beginChange(anna), 'locked');
});

test.each([
  [
    'a password reset',
    resetPassword,
    { password: newPassword },
    { password: newPassword },
  ],
  [
    'a new SMS number',
    changeSmsNumber,
    { phone: '333 000 1122' },
    { phone: '+393330001122' },
  ],
  ['an unblock', setAccess, { blocked: false }, {}],
])(
  '%s ends every sign-in, even one half done, and removes enrolled phones',
  async (_, endpoint, body, newLogin) => {
    const anna = await bank.newCustomer();
    await enrolPhone(anna);
    const halfDone = await anna.proofFor(
      await bank.guest.call(signIn, { body: anna }),
    );

    await bank.backoffice.call(endpoint, { params: { id: anna.id }, body });

    await refusal(anna.call(getProfile), 'unauthenticated');
    await refusal(
      bank.guest.call(verifySignIn, { body: halfDone }),
      'challengeInvalid',
    );
    const { customer } = await actAsCustomer(bank, {
      ...anna,
      ...newLogin,
    }).signIn();
    expect(customer.biometricsEnabled).toBe(false);
  },
);

test('a block holds until the bank lifts it, whatever else it changes', async () => {
  const anna = await bank.newCustomer();
  const params = { id: anna.id };
  await bank.backoffice.call(setAccess, { params, body: { blocked: true } });
  await refusal(anna.call(getProfile), 'unauthenticated');

  await bank.backoffice.call(resetPassword, {
    params,
    body: { password: anna.password },
  });
  await refusal(anna.signIn(), 'accessBlocked');

  await bank.backoffice.call(setAccess, { params, body: { blocked: false } });
  expect((await anna.signIn()).customer.id).toBe(anna.id);
});

test('a reset lets in at once a customer who locked themselves out', async () => {
  const anna = await bank.newCustomer();
  const forgetful = actAsCustomer(bank, { ...anna, password: newPassword });
  for (let tries = 0; tries < 4; tries++)
    await refusal(forgetful.signIn(), 'wrongCredentials');
  await refusal(forgetful.signIn(), 'locked');

  await bank.backoffice.call(resetPassword, {
    params: { id: anna.id },
    body: { password: newPassword },
  });
  expect((await forgetful.signIn()).customer.id).toBe(anna.id);
});

test('the back office is told of an unknown customer', () =>
  refusal(
    bank.backoffice.call(setAccess, {
      params: { id: crypto.randomUUID() },
      body: { blocked: true },
    }),
    'notFound',
  ));
