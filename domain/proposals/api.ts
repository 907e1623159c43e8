import { endpoint } from '../api/endpoint';
import { idParams, listOf } from '../api/schemas';
import { challengeSchema, proofSchema } from '../auth/challenge';
import { proposalSchema } from './proposal';

export const listProposals = endpoint({
  method: 'GET',
  path: '/v1/proposals',
  summary: "List the adviser's proposals, newest first",
  access: 'customer',
  response: listOf(proposalSchema),
});

export const getProposal = endpoint({
  method: 'GET',
  path: '/v1/proposals/:id',
  summary: 'Read a proposal',
  access: 'customer',
  params: idParams,
  response: proposalSchema,
});

export const challengeProposal = endpoint({
  method: 'POST',
  path: '/v1/proposals/:id/challenge',
  summary: "Ask for a code bound to the proposal's document",
  access: 'customer',
  params: idParams,
  response: challengeSchema,
});

export const acceptProposal = endpoint({
  method: 'POST',
  path: '/v1/proposals/:id/accept',
  summary: 'Accept a proposal by signing it',
  access: 'customer',
  params: idParams,
  body: proofSchema,
  response: proposalSchema,
});

export const declineProposal = endpoint({
  method: 'POST',
  path: '/v1/proposals/:id/decline',
  summary: 'Decline a proposal',
  access: 'customer',
  params: idParams,
  response: proposalSchema,
});
