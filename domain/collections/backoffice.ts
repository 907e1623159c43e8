import { CATEGORIES } from '../accounts/categories';
import { endpoint } from '../api/endpoint';
import {
  day,
  digits,
  id,
  idParams,
  line,
  oneOf,
  parsedBy,
  positiveCents,
} from '../api/schemas';
import { object } from '../api/yup';
import { parseTaxCode } from '../identifiers/taxCode';
import { directDebitSchema, mandateSchema } from './mandate';
import { ribaBillSchema } from './riba';

export const presentRibaBill = endpoint({
  method: 'POST',
  path: '/backoffice/v1/riba-bills',
  summary: 'Present a RiBa bill to a customer',
  access: 'backoffice',
  body: object({
    accountId: id(),
    number: digits(10, 'invalid').required(),
    creditor: line(70),
    creditorTaxCode: parsedBy(parseTaxCode),
    description: line(80),
    amountCents: positiveCents(),
    dueDate: day(),
  }),
  response: ribaBillSchema,
  status: 201,
});

export const readRibaBill = endpoint({
  method: 'GET',
  path: '/backoffice/v1/riba-bills/:id',
  summary:
    'Read what became of a RiBa bill, to send a refused or expired one back unpaid',
  access: 'backoffice',
  params: idParams,
  response: ribaBillSchema,
});

export const registerMandate = endpoint({
  method: 'POST',
  path: '/backoffice/v1/mandates',
  summary: 'Register a direct debit mandate',
  access: 'backoffice',
  body: object({
    accountId: id(),
    creditor: line(70),
    creditorId: line(35),
    mandateRef: line(35),
    signedOn: day(),
    category: oneOf(CATEGORIES).optional(),
  }),
  response: mandateSchema,
  status: 201,
});

export const collectDirectDebit = endpoint({
  method: 'POST',
  path: '/backoffice/v1/mandates/:id/debits',
  summary:
    'Collect a direct debit, unless its mandate is revoked or funds are short',
  access: 'backoffice',
  idempotent: true,
  params: idParams,
  body: object({
    amountCents: positiveCents(),
    description: line(140),
    bookingDate: day().optional(),
  }),
  response: directDebitSchema,
  status: 201,
});
