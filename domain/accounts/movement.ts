import { cents, day, id, oneOf } from '../api/schemas';
import { boolean, object, string, type InferType } from '../api/yup';
import { CATEGORIES } from './categories';

export const movementSchema = object({
  id: string().required(),
  accountId: id(),
  bookingDate: day(),
  valueDate: day(),
  amountCents: cents(),
  description: string().required(),
  counterparty: string().defined().nullable(),
  category: oneOf(CATEGORIES),
  operationId: id().nullable(),
  /** The money is held, and not booked yet. */
  pending: boolean().required(),
});
export type Movement = InferType<typeof movementSchema>;
