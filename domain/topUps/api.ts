import { endpoint } from '../api/endpoint';
import { cents, id, idParams, line, listOf, moment } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { operatorId, operatorSchema } from './operator';

export const NUMBER_NAME_MAX_LENGTH = 24;

const recentNumberSchema = object({
  id: id(),
  phone: string().required(),
  name: string().defined().nullable(),
  operator: operatorId(),
  amountCents: cents(),
  toppedUpAt: moment(),
});
export type RecentNumber = InferType<typeof recentNumberSchema>;

export const listOperators = endpoint({
  method: 'GET',
  path: '/v1/top-ups/operators',
  summary: 'List the phone operators, the largest first',
  access: 'customer',
  response: listOf(operatorSchema),
});

export const listRecentNumbers = endpoint({
  method: 'GET',
  path: '/v1/top-ups/numbers',
  summary:
    "List recent numbers with their last top-up, the customer's own first",
  access: 'customer',
  response: listOf(recentNumberSchema),
});

export const nameNumber = endpoint({
  method: 'PATCH',
  path: '/v1/top-ups/numbers/:id',
  summary: 'Give a recent number a name, or take it away',
  access: 'customer',
  params: idParams,
  body: object({ name: line(NUMBER_NAME_MAX_LENGTH).nullable() }),
  response: recentNumberSchema,
});

export const forgetNumber = endpoint({
  method: 'DELETE',
  path: '/v1/top-ups/numbers/:id',
  summary: 'Remove a number from the recent ones',
  access: 'customer',
  params: idParams,
});
