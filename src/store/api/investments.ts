import * as investments from '../../../domain/investments/api';
import { api, call, pages } from './api';

const investmentsApi = api.injectEndpoints({
  endpoints: build => ({
    listInstruments: build.query(
      call(investments.listInstruments, { keep: true }),
    ),
    getInstrument: build.query(call(investments.getInstrument, { keep: true })),
    listPrices: build.query(
      call(investments.listPrices, {
        keep: ({ query }) => query.range === '1y',
      }),
    ),
    listPositions: build.query({
      ...call(investments.listPositions, { keep: true }),
      providesTags: ['Money'],
    }),
    getPensionFund: build.query(
      call(investments.getPensionFund, { keep: true }),
    ),
    listOrders: build.infiniteQuery({
      ...pages(investments.listOrders, { keep: true }),
      providesTags: ['Money'],
    }),
    getOrder: build.query({
      ...call(investments.getOrder),
      providesTags: ['Money'],
    }),
    createOrder: build.mutation(call(investments.createOrder)),
    challengeOrder: build.mutation(call(investments.challengeOrder)),
    authoriseOrder: build.mutation({
      ...call(investments.authoriseOrder),
      invalidatesTags: ['Money'],
    }),
    cancelOrder: build.mutation({
      ...call(investments.cancelOrder),
      invalidatesTags: ['Money'],
    }),
  }),
});

export const {
  useListInstrumentsQuery,
  useGetInstrumentQuery,
  useListPricesQuery,
  useListPositionsQuery,
  useGetPensionFundQuery,
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  useCreateOrderMutation,
  useChallengeOrderMutation,
  useAuthoriseOrderMutation,
  useCancelOrderMutation,
} = investmentsApi;
