import {
  exportMovements,
  exportStatement,
  getMovement,
  listAccounts,
  listLatestMovements,
  listMonths,
  listMovements,
  personaliseAccount,
} from '../../../domain/accounts/api';
import { isFiltered } from '../../../domain/accounts/movementFilter';
import { api, call, pages } from './api';

export const accountsApi = api.injectEndpoints({
  endpoints: build => ({
    listAccounts: build.query({
      ...call(listAccounts, { keep: true }),
      providesTags: ['Money'],
    }),
    listLatestMovements: build.query({
      ...call(listLatestMovements, { keep: true }),
      providesTags: ['Money'],
    }),
    listMovements: build.infiniteQuery({
      ...pages(listMovements, { keep: ({ query }) => !isFiltered(query) }),
      // Else reopening a list would fetch again every page that was scrolled through.
      keepUnusedDataFor: 0,
      providesTags: ['Money'],
    }),
    getMovement: build.query({ ...call(getMovement), providesTags: ['Money'] }),
    listMonths: build.query({
      ...call(listMonths, { keep: ({ query }) => !query.until }),
      providesTags: ['Money'],
    }),
    personaliseAccount: build.mutation({
      ...call(personaliseAccount),
      invalidatesTags: saved => (saved ? ['Money'] : []),
    }),
    exportStatement: build.mutation(call(exportStatement)),
    exportMovements: build.mutation(call(exportMovements)),
  }),
});

export const {
  useListAccountsQuery,
  useListLatestMovementsQuery,
  useListMovementsInfiniteQuery,
  useGetMovementQuery,
  useListMonthsQuery,
  usePersonaliseAccountMutation,
  useExportStatementMutation,
  useExportMovementsMutation,
} = accountsApi;
