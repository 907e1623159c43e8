import {
  challengeApplication,
  discardApplication,
  getApplication,
  getOffers,
  listApplications,
  saveApplication,
  signApplication,
} from '../../../domain/products/api';
import type { Application } from '../../../domain/products/application';
import type { Offers } from '../../../domain/products/products';
import { call } from './api';
import { signaturesApi } from './signatures';

export const {
  useGetOffersQuery,
  useListApplicationsQuery,
  useGetApplicationQuery,
  useSaveApplicationMutation,
  useDiscardApplicationMutation,
  useChallengeApplicationMutation,
  useSignApplicationMutation,
} = signaturesApi
  .enhanceEndpoints({ addTagTypes: ['ApplicationList', 'Offers'] })
  .injectEndpoints({
    endpoints: build => ({
      getOffers: build.query({
        ...call<typeof getOffers, Offers>(getOffers, { keep: true }),
        providesTags: ['Offers'],
      }),
      listApplications: build.query({
        ...call<typeof listApplications, { items: Application[] }>(
          listApplications,
          { keep: true },
        ),
        providesTags: ['Signables', 'ApplicationList'],
      }),
      getApplication: build.query({
        ...call<typeof getApplication, Application>(getApplication),
        providesTags: ['Signables'],
        // Earlier terms must never show again after the customer has changed them.
        keepUnusedDataFor: 0,
      }),
      saveApplication: build.mutation({
        ...call(saveApplication),
        invalidatesTags: ['Signables', 'Offers'],
      }),
      discardApplication: build.mutation({
        ...call(discardApplication),
        invalidatesTags: ['ApplicationList'],
      }),
      challengeApplication: build.mutation(call(challengeApplication)),
      signApplication: build.mutation({
        ...call<typeof signApplication, Application>(signApplication),
        invalidatesTags: ['Signables', 'Money'],
      }),
    }),
  });
