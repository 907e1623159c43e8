import * as topUps from '../../../domain/topUps/api';
import { api, call } from './api';

export const {
  useListOperatorsQuery,
  useListRecentNumbersQuery,
  useNameNumberMutation,
  useForgetNumberMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Numbers'] }).injectEndpoints({
  endpoints: build => ({
    listOperators: build.query(call(topUps.listOperators, { keep: true })),
    listRecentNumbers: build.query({
      ...call(topUps.listRecentNumbers, { keep: true }),
      providesTags: ['Numbers', 'Money'],
    }),
    nameNumber: build.mutation({
      ...call(topUps.nameNumber),
      invalidatesTags: ['Numbers'],
    }),
    forgetNumber: build.mutation({
      ...call(topUps.forgetNumber),
      invalidatesTags: ['Numbers'],
    }),
  }),
});
