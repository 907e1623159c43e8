import * as content from '../../../domain/content/api';
import { api, call, pages } from './api';

const contentApi = api.injectEndpoints({
  endpoints: build => ({
    getLoanBook: build.query(call(content.getLoanBook, { keep: true })),
    listArticles: build.infiniteQuery(
      pages(content.listArticles, { keep: ({ query }) => !query.search }),
    ),
    listBranches: build.query(call(content.listBranches, { keep: true })),
    listContacts: build.query(call(content.listContacts, { keep: true })),
    listServiceNotices: build.query(call(content.listServiceNotices)),
  }),
});

export const {
  useGetLoanBookQuery,
  useListArticlesInfiniteQuery,
  useListBranchesQuery,
  useListContactsQuery,
  useListServiceNoticesQuery,
} = contentApi;
