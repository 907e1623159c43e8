import {
  acceptProposal,
  challengeProposal,
  declineProposal,
  getProposal,
  listProposals,
} from '../../../domain/proposals/api';
import { call } from './api';
import { signaturesApi } from './signatures';

export const {
  useListProposalsQuery,
  useGetProposalQuery,
  useChallengeProposalMutation,
  useAcceptProposalMutation,
  useDeclineProposalMutation,
} = signaturesApi.injectEndpoints({
  endpoints: build => ({
    listProposals: build.query({
      ...call(listProposals, { keep: true }),
      providesTags: ['Signables'],
    }),
    getProposal: build.query({
      ...call(getProposal),
      providesTags: ['Signables'],
    }),
    challengeProposal: build.mutation(call(challengeProposal)),
    acceptProposal: build.mutation({
      ...call(acceptProposal),
      invalidatesTags: ['Signables'],
    }),
    declineProposal: build.mutation({
      ...call(declineProposal),
      invalidatesTags: ['Signables'],
    }),
  }),
});
