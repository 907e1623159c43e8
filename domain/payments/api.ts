import { endpoint } from '../api/endpoint';
import {
  cents,
  day,
  id,
  idParams,
  nullAsAbsent,
  oneOf,
  positiveCents,
} from '../api/schemas';
import { boolean, object, type InferType } from '../api/yup';
import {
  challengeRequestSchema,
  challengeSchema,
  proofSchema,
} from '../auth/challenge';
import { kindData, OPERATION_KINDS, operationSchema } from './operation';

const operationRequestSchema = object({
  accountId: id(),
  kind: oneOf(OPERATION_KINDS),
  amountCents: positiveCents(),
  payload: kindData(),
  executionDate: day().optional().transform(nullAsAbsent),
  payeeCheckId: id().optional().transform(nullAsAbsent),
  warningAcknowledged: boolean().strict(),
});
export type OperationRequest = InferType<typeof operationRequestSchema>;

export const createOperation = endpoint({
  method: 'POST',
  path: '/v1/operations',
  summary: 'Prepare a payment for authorisation',
  access: 'customer',
  idempotent: true,
  body: operationRequestSchema,
  response: operationSchema,
  status: 201,
});

export const getOperation = endpoint({
  method: 'GET',
  path: '/v1/operations/:id',
  summary: 'Read a payment and its status',
  access: 'customer',
  params: idParams,
  response: operationSchema,
});

export const challengeOperation = endpoint({
  method: 'POST',
  path: '/v1/operations/:id/challenge',
  summary: 'Ask for a code, or a text to sign, bound to this payment',
  access: 'customer',
  params: idParams,
  body: challengeRequestSchema,
  response: challengeSchema,
});

export const authoriseOperation = endpoint({
  method: 'POST',
  path: '/v1/operations/:id/authorise',
  summary: 'Authorise a payment, holding its money',
  access: 'customer',
  params: idParams,
  body: proofSchema,
  response: operationSchema,
});

export const cancelOperation = endpoint({
  method: 'POST',
  path: '/v1/operations/:id/cancel',
  summary: 'Cancel a payment that is scheduled or not yet authorised',
  access: 'customer',
  params: idParams,
  response: operationSchema,
});

export const getLimits = endpoint({
  method: 'GET',
  path: '/v1/limits',
  summary: "Read the bank's caps and what remains today",
  access: 'customer',
  response: object({
    today: day(),
    transferCapCents: cents(),
    dailyCapCents: cents(),
    spentTodayCents: cents(),
    remainingTodayCents: cents(),
  }),
});
