import { endpoint } from '../api/endpoint';
import { id, moment, oneOf } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { customerCode, customerSchema } from '../customers/customer';
import { LANGUAGES } from '../language';
import { challengeSchema, codeProofSchema } from './challenge';
import { PASSWORD_MAX_LENGTH } from './rules';

export const credentialsSchema = object({
  customerCode: customerCode(),
  password: string().required().max(PASSWORD_MAX_LENGTH),
  /** The language of this SMS, where it differs from the one on record. */
  language: oneOf(LANGUAGES).optional(),
});
export type Credentials = InferType<typeof credentialsSchema>;

export const signIn = endpoint({
  method: 'POST',
  path: '/v1/auth/sign-in',
  summary: 'Check a customer code and password, and send a one-time code',
  access: 'public',
  body: credentialsSchema,
  response: challengeSchema,
});

export const resendSignInCode = endpoint({
  method: 'POST',
  path: '/v1/auth/resend',
  summary: 'Send a new code for a sign-in under way',
  access: 'public',
  body: object({ challengeId: id(), language: oneOf(LANGUAGES).optional() }),
  response: challengeSchema,
});

export const verifySignIn = endpoint({
  method: 'POST',
  path: '/v1/auth/verify',
  summary: 'Exchange the one-time code for an access token',
  access: 'public',
  body: codeProofSchema,
  response: object({
    accessToken: string().required(),
    expiresAt: moment(),
    customer: customerSchema.required(),
  }),
});

export const keepAlive = endpoint({
  method: 'POST',
  path: '/v1/auth/keep-alive',
  summary: 'Report real use, so that the token lives five more minutes',
  access: 'customer',
  response: object({ expiresAt: moment() }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/v1/auth/sign-out',
  summary: 'End this sign-in',
  access: 'customer',
});
