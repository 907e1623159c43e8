import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { getReceipt, listOperations } from '../../../domain/checkout/api';
import * as payments from '../../../domain/payments/api';
import type { Operation } from '../../../domain/payments/operation';
import { api, call, pages } from './api';

const readingApi = api.injectEndpoints({
  endpoints: build => ({
    getOperation: build.query({
      ...call(payments.getOperation),
      providesTags: ['Money'],
    }),
    getLimits: build.query({
      ...call(payments.getLimits),
      providesTags: ['Money'],
    }),
    listOperations: build.infiniteQuery({
      ...pages(listOperations, { keep: true }),
      providesTags: ['Money'],
    }),
    getReceipt: build.mutation(call(getReceipt)),
  }),
});

/** Lets the next screen draw the payment that a call answered with, without asking again. */
async function cacheOperation(
  _input: unknown,
  lifecycle: {
    dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
    queryFulfilled: Promise<{ data: Operation }>;
  },
) {
  const answer = await lifecycle.queryFulfilled.catch(() => undefined);
  if (!answer) return;
  lifecycle.dispatch(
    readingApi.util.upsertQueryEntries([
      {
        endpointName: 'getOperation',
        arg: { params: { id: answer.data.id } },
        value: answer.data,
      },
    ]),
  );
}

export const paymentsApi = readingApi.injectEndpoints({
  endpoints: build => ({
    createOperation: build.mutation({
      ...call(payments.createOperation),
      onQueryStarted: cacheOperation,
    }),
    challengeOperation: build.mutation(call(payments.challengeOperation)),
    authoriseOperation: build.mutation({
      ...call(payments.authoriseOperation),
      onQueryStarted: cacheOperation,
      invalidatesTags: ['Money'],
    }),
    cancelOperation: build.mutation({
      ...call(payments.cancelOperation),
      onQueryStarted: cacheOperation,
      invalidatesTags: ['Money'],
    }),
  }),
});

export const {
  useAuthoriseOperationMutation,
  useCancelOperationMutation,
  useChallengeOperationMutation,
  useGetLimitsQuery,
  useGetOperationQuery,
  useGetReceiptMutation,
  useListOperationsInfiniteQuery,
} = paymentsApi;
