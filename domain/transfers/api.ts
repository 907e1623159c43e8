import { endpoint, type AnswerOf } from '../api/endpoint';
import { cents, id, listOf, moment, oneOf, parsedBy } from '../api/schemas';
import { boolean, object, string } from '../api/yup';
import {
  challengeRequestSchema,
  challengeSchema,
  proofSchema,
} from '../auth/challenge';
import { parseIban } from '../identifiers/iban';
import { VOP_RESULTS } from '../payments/operation';
import { instantLimitsSchema } from './instantLimits';
import { payeeName } from './transfer';

/** A name can be verified in full even though a transfer carries only its start. */
export const MAX_VERIFIED_NAME_LENGTH = 140;

export const checkPayee = endpoint({
  method: 'POST',
  path: '/v1/payee-checks',
  summary: "Ask the payee's bank whether a name matches an IBAN",
  access: 'customer',
  body: object({
    name: payeeName(MAX_VERIFIED_NAME_LENGTH),
    iban: parsedBy(parseIban),
  }),
  response: object({
    id: id(),
    result: oneOf(VOP_RESULTS),
    suggestedName: string(),
    instantReachable: boolean().required(),
    bankName: string(),
  }),
  status: 201,
});
export type PayeeCheck = AnswerOf<typeof checkPayee>;

export const listRecentPayees = endpoint({
  method: 'GET',
  path: '/v1/recent-payees',
  summary: 'List the payees of the latest transfers',
  access: 'customer',
  response: listOf(
    object({
      name: string().required(),
      iban: string().required(),
      lastPaidAt: moment(),
    }),
  ),
});
export type RecentPayee = AnswerOf<typeof listRecentPayees>['items'][number];

export const getInstantLimits = endpoint({
  method: 'GET',
  path: '/v1/instant-limits',
  summary: "Read the customer's own limits on instant transfers",
  access: 'customer',
  response: instantLimitsSchema.shape({
    sentTodayCents: cents(),
    /** An instant transfer whose answer is overdue, which bars any other. */
    unansweredId: id().nullable(),
  }),
});
export type InstantStanding = AnswerOf<typeof getInstantLimits>;

export const challengeInstantLimits = endpoint({
  method: 'POST',
  path: '/v1/instant-limits/challenge',
  summary: 'Ask for a code, or a text to sign, bound to higher limits',
  access: 'customer',
  body: instantLimitsSchema.concat(challengeRequestSchema),
  response: challengeSchema,
});

export const setInstantLimits = endpoint({
  method: 'PUT',
  path: '/v1/instant-limits',
  summary: 'Set the limits; raising either needs a proof',
  access: 'customer',
  body: instantLimitsSchema.shape({
    proof: proofSchema.optional().default(undefined),
  }),
});
