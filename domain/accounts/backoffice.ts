import { endpoint } from '../api/endpoint';
import {
  cents,
  day,
  id,
  idParams,
  line,
  nullAsAbsent,
  oneOf,
} from '../api/schemas';
import { object, string } from '../api/yup';
import { ACCOUNT_TYPES } from './account';
import { CATEGORIES, categoryNamed } from './categories';
import { movementSchema } from './movement';

export const createAccount = endpoint({
  method: 'POST',
  path: '/backoffice/v1/accounts',
  summary: 'Open an account',
  access: 'backoffice',
  body: object({
    customerId: id(),
    type: oneOf(ACCOUNT_TYPES),
    overdraftCents: cents().min(0).optional(),
  }),
  response: object({ id: id(), iban: string().required() }),
  status: 201,
});

export const bookMovement = endpoint({
  method: 'POST',
  path: '/backoffice/v1/accounts/:id/movements',
  summary: 'Book a movement that was made elsewhere, such as a card payment',
  access: 'backoffice',
  idempotent: true,
  params: idParams,
  body: object({
    amountCents: cents().notOneOf([0]),
    description: line(140),
    counterparty: line(140).optional().nullable(),
    // The money has already moved, so another system's label is no reason to refuse it.
    category: oneOf(CATEGORIES)
      .optional()
      .transform((name: unknown) =>
        typeof name === 'string' ? categoryNamed(name) : nullAsAbsent(name),
      ),
    bookingDate: day().optional().transform(nullAsAbsent),
    valueDate: day().optional().transform(nullAsAbsent),
  }),
  response: movementSchema,
  status: 201,
});
