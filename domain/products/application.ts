import { cents, day, id, moment, oneOf } from '../api/schemas';
import {
  boolean,
  mixed,
  number,
  object,
  string,
  type InferType,
} from '../api/yup';
import { signableSchema } from '../signatures/signature';
import { PRODUCTS, type ProductTerms } from './products';

/**
 * A draft awaits its signature once all its documents have been opened.
 * `signed` lasts no time: the transaction that signs also sends for review.
 */
export const APPLICATION_STATUSES = [
  'draft',
  'awaitingSignature',
  'signed',
  'underReview',
  'approved',
  'rejected',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** An object whose shape depends on the product. */
export const productData = () => mixed<object>().required();

export const applicationSchema = signableSchema.shape({
  reference: string().required(),
  product: oneOf(PRODUCTS),
  params: productData(),
  conditions: productData(),
  status: oneOf(APPLICATION_STATUSES),
  /** It is unsigned, and the bank has since changed or withdrawn its offer. */
  outdated: boolean().required(),
  createdAt: moment(),
  signedAt: moment().nullable(),
  decidedAt: moment().nullable(),
  /** The bank's own words on its decision. */
  decisionNote: string().defined().nullable(),
  openedAccount: object({ id: id(), iban: string().required() }).nullable(),
  deposit: object({
    maturesOn: day(),
    repaid: boolean().required(),
  }).nullable(),
  loan: object({
    paidInstalments: number().required(),
    remainingCents: cents(),
    nextDueOn: day().nullable(),
  }).nullable(),
});

export type Application = Omit<
  InferType<typeof applicationSchema>,
  keyof ProductTerms
> &
  ProductTerms;
