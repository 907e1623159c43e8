import { endpoint } from '../api/endpoint';
import { day, idParams, listOf } from '../api/schemas';
import { array } from '../api/yup';
import { upcomingPaymentSchema } from './comingUp';
import { directDebitSchema, mandateSchema } from './mandate';
import { ribaBillSchema } from './riba';

/** How far back bills and direct debits are listed. Older ones stay among the movements. */
export const HISTORY_MONTHS = 24;

export const listRibaBills = endpoint({
  method: 'GET',
  path: '/v1/riba-bills',
  summary:
    'List the RiBa bills of the last two years and those to come, by due date',
  access: 'customer',
  response: listOf(ribaBillSchema),
});

export const refuseRibaBill = endpoint({
  method: 'POST',
  path: '/v1/riba-bills/:id/refuse',
  summary: 'Refuse a RiBa bill that is still due',
  access: 'customer',
  params: idParams,
  response: ribaBillSchema,
});

export const listMandates = endpoint({
  method: 'GET',
  path: '/v1/mandates',
  summary: 'List the direct debit mandates',
  access: 'customer',
  response: listOf(mandateSchema),
});

export const getMandate = endpoint({
  method: 'GET',
  path: '/v1/mandates/:id',
  summary: 'Read a mandate with its debits of the last two years, newest first',
  access: 'customer',
  params: idParams,
  response: mandateSchema.shape({
    debits: array(directDebitSchema).required(),
  }),
});

export const revokeMandate = endpoint({
  method: 'POST',
  path: '/v1/mandates/:id/revoke',
  summary: 'Revoke a mandate, so that nothing more is collected under it',
  access: 'customer',
  params: idParams,
  response: mandateSchema,
});

export const listUpcomingPayments = endpoint({
  method: 'GET',
  path: '/v1/upcoming-payments',
  summary: 'List scheduled payments and due RiBa bills, soonest first',
  access: 'customer',
  response: listOf(upcomingPaymentSchema).shape({ today: day() }),
});
