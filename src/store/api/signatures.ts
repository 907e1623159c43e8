import {
  getDocument,
  getSignedCopy,
  markDocumentOpened,
} from '../../../domain/signatures/api';
import { api, call } from './api';

/** Proposals and applications provide `Signables`, since opening a document changes them. */
export const signaturesApi = api
  .enhanceEndpoints({ addTagTypes: ['Signables'] })
  .injectEndpoints({
    endpoints: build => ({
      getDocument: build.mutation(call(getDocument)),
      getSignedCopy: build.mutation(call(getSignedCopy)),
      markDocumentOpened: build.mutation({
        ...call(markDocumentOpened),
        invalidatesTags: ['Signables'],
      }),
    }),
  });

export const {
  useGetDocumentMutation,
  useGetSignedCopyMutation,
  useMarkDocumentOpenedMutation,
} = signaturesApi;
