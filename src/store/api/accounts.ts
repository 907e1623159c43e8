import { listAccounts } from '../../../domain/accounts/api';
import { api, call } from './api';

export const accountsApi = api.injectEndpoints({
  endpoints: build => ({
    listAccounts: build.query({
      ...call(listAccounts, { keep: true }),
      providesTags: ['Money'],
    }),
  }),
});

export const { useListAccountsQuery } = accountsApi;
