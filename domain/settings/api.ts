import { endpoint } from '../api/endpoint';
import { id, idParams, line, listOf, moment } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { challengeSchema, codeProofSchema } from '../auth/challenge';
import { PASSWORD_MAX_LENGTH } from '../auth/rules';
import { customerSchema, newPassword } from '../customers/customer';

export const MAX_ENROLLED_PHONES = 5;
export const PHONE_NAME_MAX_LENGTH = 60;

const preferencesSchema = customerSchema.pick(['theme', 'accent', 'language']);
export type Preferences = InferType<typeof preferencesSchema>;

export const passwordChangeSchema = object({
  currentPassword: string().required().max(PASSWORD_MAX_LENGTH),
  newPassword: newPassword().test(
    'differs',
    'passwordUnchanged',
    (password, { parent }) => !password || password !== parent.currentPassword,
  ),
});
export type PasswordChange = InferType<typeof passwordChangeSchema>;

const enrolmentSchema = object({
  name: line(PHONE_NAME_MAX_LENGTH),
  /** RSA, as base64 SPKI DER. */
  publicKey: string().required().max(1024),
});

const enrolledPhoneSchema = object({
  id: id(),
  name: string().required(),
  enrolledAt: moment(),
});
export type EnrolledPhone = InferType<typeof enrolledPhoneSchema>;

export const savePreferences = endpoint({
  method: 'PATCH',
  path: '/v1/me/preferences',
  summary: 'Change the theme, the accent or the language',
  access: 'customer',
  body: preferencesSchema.partial(),
});

export const challengePasswordChange = endpoint({
  method: 'POST',
  path: '/v1/me/password/challenge',
  summary: 'Check the current password, and send a code bound to the new one',
  access: 'customer',
  body: passwordChangeSchema,
  response: challengeSchema,
});

export const changePassword = endpoint({
  method: 'PUT',
  path: '/v1/me/password',
  summary: 'Change the password, ending every other sign-in',
  access: 'customer',
  body: codeProofSchema.shape({ newPassword: newPassword() }),
});

export const listEnrolledPhones = endpoint({
  method: 'GET',
  path: '/v1/me/devices',
  summary: 'List the phones that can authorise with biometrics',
  access: 'customer',
  response: listOf(enrolledPhoneSchema),
});

export const challengeEnrolment = endpoint({
  method: 'POST',
  path: '/v1/me/devices/challenge',
  summary: "Send a code bound to a phone's biometric key",
  access: 'customer',
  body: enrolmentSchema,
  response: challengeSchema,
});

export const enrolPhone = endpoint({
  method: 'POST',
  path: '/v1/me/devices',
  summary: "Enrol a phone's biometric key",
  access: 'customer',
  body: enrolmentSchema.concat(codeProofSchema),
  response: enrolledPhoneSchema,
  status: 201,
});

export const removeEnrolledPhone = endpoint({
  method: 'DELETE',
  path: '/v1/me/devices/:id',
  summary: "Stop accepting a phone's biometric key",
  access: 'customer',
  params: idParams,
});
