import { endpoint } from '../api/endpoint';
import {
  cents,
  day,
  idParams,
  line,
  listOf,
  oneOf,
  pageQuery,
} from '../api/schemas';
import { boolean, object, string } from '../api/yup';
import { LANGUAGES } from '../language';
import {
  ACCOUNT_COLOURS,
  accountSchema,
  MAX_ACCOUNT_NAME_LENGTH,
} from './account';
import { monthSummarySchema } from './months';
import { movementSchema } from './movement';
import { movementFilterSchema } from './movementFilter';

export const listAccounts = endpoint({
  method: 'GET',
  path: '/v1/accounts',
  summary: "List the customer's accounts, hidden ones included",
  access: 'customer',
  response: listOf(accountSchema),
});

export const personaliseAccount = endpoint({
  method: 'PATCH',
  path: '/v1/accounts/:id',
  summary: 'Name, colour or hide an account. A blank name removes the name',
  access: 'customer',
  params: idParams,
  body: object({
    customName: line(MAX_ACCOUNT_NAME_LENGTH).notRequired(),
    colour: oneOf(ACCOUNT_COLOURS).optional(),
    hidden: boolean(),
  }),
  response: accountSchema,
});

export const listMovements = endpoint({
  method: 'GET',
  path: '/v1/accounts/:id/movements',
  summary: "Search an account's booked and pending movements, newest first",
  access: 'customer',
  params: idParams,
  query: movementFilterSchema.shape(pageQuery),
  response: listOf(movementSchema),
});

export const listLatestMovements = endpoint({
  method: 'GET',
  path: '/v1/movements/latest',
  summary: 'List the five newest movements of the accounts that are not hidden',
  access: 'customer',
  response: listOf(movementSchema),
});

export const getMovement = endpoint({
  method: 'GET',
  path: '/v1/accounts/:id/movements/:movementId',
  summary: "Read a movement. A pending payment's id still finds it once booked",
  access: 'customer',
  params: idParams.shape({ movementId: string().required().max(36) }),
  response: movementSchema.shape({
    payment: object({ reference: string().required(), feeCents: cents() })
      .defined()
      .nullable(),
  }),
});

export const listMonths = endpoint({
  method: 'GET',
  path: '/v1/accounts/:id/months',
  summary: 'Sum up the six months that end with that of `until`, oldest first',
  access: 'customer',
  params: idParams,
  query: object({ until: day().optional() }),
  response: listOf(monthSummarySchema),
});

const exportQuery = movementFilterSchema
  .omit(['status'])
  .shape({ language: oneOf(LANGUAGES).optional() });

export const exportStatement = endpoint({
  method: 'GET',
  path: '/v1/accounts/:id/statement.pdf',
  summary: 'Get the booked movements that pass the filter as a statement',
  access: 'customer',
  params: idParams,
  query: exportQuery,
  produces: 'application/pdf',
});

export const exportMovements = endpoint({
  method: 'GET',
  path: '/v1/accounts/:id/movements.csv',
  summary: 'Get the booked movements that pass the filter for a spreadsheet',
  access: 'customer',
  params: idParams,
  query: exportQuery,
  produces: 'text/csv',
});
