import {
  keepAlive,
  resendSignInCode,
  signIn,
  verifySignIn,
} from '../../../domain/auth/api';
import { api, call } from './api';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation(call(signIn)),
    resendSignInCode: build.mutation(call(resendSignInCode)),
    verifySignIn: build.mutation(call(verifySignIn)),
    keepAlive: build.mutation(call(keepAlive)),
  }),
});

export const {
  useSignInMutation,
  useResendSignInCodeMutation,
  useVerifySignInMutation,
} = authApi;
