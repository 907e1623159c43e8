import { CATEGORIES } from '../accounts/categories';
import { cents, day, id, moment, oneOf } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';

export const mandateSchema = object({
  id: id(),
  accountId: id(),
  creditor: string().required(),
  /** The SEPA creditor identifier. */
  creditorId: string().required(),
  mandateRef: string().required(),
  category: oneOf(CATEGORIES),
  signedOn: day(),
  status: oneOf(['active', 'revoked']),
  revokedAt: moment().nullable(),
});
export type Mandate = InferType<typeof mandateSchema>;

export const directDebitSchema = object({
  id: id(),
  amountCents: cents(),
  description: string().required(),
  date: day(),
  /** Why it was not collected, if it was not. */
  refusal: oneOf(['mandateRevoked', 'insufficientFunds']).nullable(),
});
export type DirectDebit = InferType<typeof directDebitSchema>;
