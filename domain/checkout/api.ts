import { endpoint } from '../api/endpoint';
import { id, idParams, listOf, oneOf, pageQuery } from '../api/schemas';
import { object } from '../api/yup';
import { LANGUAGES } from '../language';
import { operationSchema } from '../payments/operation';

export const OPERATION_GROUPS = ['scheduled', 'pending', 'past'] as const;
export type OperationGroup = (typeof OPERATION_GROUPS)[number];

export const listOperations = endpoint({
  method: 'GET',
  path: '/v1/operations',
  summary:
    'List authorised payments: the scheduled group by its day, any other newest first',
  access: 'customer',
  query: object({
    ...pageQuery,
    cursor: id().optional(),
    group: oneOf(OPERATION_GROUPS).optional(),
  }),
  response: listOf(operationSchema),
});

export const getReceipt = endpoint({
  method: 'GET',
  path: '/v1/operations/:id/receipt',
  summary: "Get a payment's receipt, by default in the customer's language",
  access: 'customer',
  params: idParams,
  query: object({ language: oneOf(LANGUAGES).optional() }),
  produces: 'application/pdf',
});
