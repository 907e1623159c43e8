import { getProfile } from '../../../domain/customers/api';
import {
  challengeEnrolment,
  challengePasswordChange,
  changePassword,
  enrolPhone,
  listEnrolledPhones,
  removeEnrolledPhone,
  savePreferences,
} from '../../../domain/settings/api';
import { api, call } from './api';

export const settingsApi = api
  .enhanceEndpoints({ addTagTypes: ['Phones'] })
  .injectEndpoints({
    endpoints: build => ({
      getProfile: build.query({
        ...call(getProfile),
        providesTags: ['Phones'],
      }),
      savePreferences: build.mutation(call(savePreferences)),
      challengePasswordChange: build.mutation(call(challengePasswordChange)),
      changePassword: build.mutation(call(changePassword)),
      listEnrolledPhones: build.query({
        ...call(listEnrolledPhones),
        providesTags: ['Phones'],
      }),
      challengeEnrolment: build.mutation(call(challengeEnrolment)),
      enrolPhone: build.mutation({
        ...call(enrolPhone),
        invalidatesTags: ['Phones'],
      }),
      removeEnrolledPhone: build.mutation({
        ...call(removeEnrolledPhone),
        invalidatesTags: ['Phones'],
      }),
    }),
  });

export const {
  useChallengePasswordChangeMutation,
  useChangePasswordMutation,
  useListEnrolledPhonesQuery,
  useChallengeEnrolmentMutation,
  useEnrolPhoneMutation,
  useRemoveEnrolledPhoneMutation,
} = settingsApi;
