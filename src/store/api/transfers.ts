import * as transfers from '../../../domain/transfers/api';
import { api, call } from './api';

const transfersApi = api
  .enhanceEndpoints({ addTagTypes: ['InstantLimits'] })
  .injectEndpoints({
    endpoints: build => ({
      checkPayee: build.mutation(call(transfers.checkPayee)),
      listRecentPayees: build.query({
        ...call(transfers.listRecentPayees),
        providesTags: ['Money'],
      }),
      getInstantLimits: build.query({
        ...call(transfers.getInstantLimits),
        providesTags: ['Money', 'InstantLimits'],
      }),
      challengeInstantLimits: build.mutation(
        call(transfers.challengeInstantLimits),
      ),
      setInstantLimits: build.mutation({
        ...call(transfers.setInstantLimits),
        invalidatesTags: ['InstantLimits'],
      }),
    }),
  });

export const {
  useChallengeInstantLimitsMutation,
  useCheckPayeeMutation,
  useGetInstantLimitsQuery,
  useListRecentPayeesQuery,
  useSetInstantLimitsMutation,
} = transfersApi;
