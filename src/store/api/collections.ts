import * as collections from '../../../domain/collections/api';
import { api, call } from './api';

export const {
  useListRibaBillsQuery,
  useRefuseRibaBillMutation,
  useListMandatesQuery,
  useGetMandateQuery,
  useRevokeMandateMutation,
  useListUpcomingPaymentsQuery,
} = api.enhanceEndpoints({ addTagTypes: ['Mandates'] }).injectEndpoints({
  endpoints: build => ({
    listRibaBills: build.query({
      ...call(collections.listRibaBills, { keep: true }),
      providesTags: ['Money'],
    }),
    refuseRibaBill: build.mutation({
      ...call(collections.refuseRibaBill),
      invalidatesTags: ['Money'],
    }),
    listMandates: build.query({
      ...call(collections.listMandates, { keep: true }),
      providesTags: ['Mandates'],
    }),
    getMandate: build.query({
      ...call(collections.getMandate),
      providesTags: ['Mandates'],
    }),
    revokeMandate: build.mutation({
      ...call(collections.revokeMandate),
      invalidatesTags: ['Mandates'],
    }),
    listUpcomingPayments: build.query({
      ...call(collections.listUpcomingPayments, { keep: true }),
      providesTags: ['Money'],
    }),
  }),
});
