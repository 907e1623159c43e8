import { cents, day, id, moment, oneOf } from '../api/schemas';
import { boolean, mixed, object, string, type InferType } from '../api/yup';

export const OPERATION_KINDS = [
  'transfer',
  'instantTransfer',
  'f24',
  'topUp',
  'vehicleTax',
  'postalSlip',
  'arrowSlip',
  'mav',
  'rav',
  'cbill',
  'riba',
] as const;
export type OperationKind = (typeof OPERATION_KINDS)[number];

/** A payment that is still a draft, or being verified, exists only on the phone. */
export const OPERATION_STATUSES = [
  'awaitingAuth',
  'pending',
  'executed',
  'rejected',
  'failed',
] as const;

export const VOP_RESULTS = [
  'match',
  'closeMatch',
  'noMatch',
  'unavailable',
] as const;
export type VopResult = (typeof VOP_RESULTS)[number];

/** Why a payment of any kind can end unpaid. Each kind adds its gateway's reasons. */
export const COMMON_REASONS = [
  'cancelled',
  'tooManyWrongCodes',
  'notAuthorised',
  'insufficientFunds',
] as const;
export type CommonReason = (typeof COMMON_REASONS)[number];

/** An object whose fields are its kind's business. */
export const kindData = () =>
  mixed(
    (value): value is object =>
      typeof value === 'object' && value !== null && !Array.isArray(value),
  ).required();

const textOrNull = () => string().defined().nullable();

export const operationSchema = object({
  id: id(),
  accountId: id(),
  kind: oneOf(OPERATION_KINDS),
  /** What the customer entered, in the clean form that is sent. */
  payload: kindData(),
  /** What the server looked up about it. */
  details: kindData(),
  payee: string().required(),
  description: string().required(),
  amountCents: cents(),
  feeCents: cents(),
  executionDate: day(),
  status: oneOf(OPERATION_STATUSES),
  funds: oneOf(['untouched', 'held', 'released', 'booked']),
  reason: textOrNull(),
  reference: string().required(),
  providerReference: textOrNull(),
  vopResult: oneOf(VOP_RESULTS).nullable(),
  vopSuggestedName: textOrNull(),
  warningAcknowledged: boolean().required(),
  /** When the same amount last went to the same payee, if that was recent. */
  similarPaymentAt: moment().nullable(),
  createdAt: moment(),
  authorisedAt: moment().nullable(),
  settledAt: moment().nullable(),
  returnedAt: moment().nullable(),
  returnReason: textOrNull(),
});

export type Operation<Payload = object, Details = object> = Omit<
  InferType<typeof operationSchema>,
  'payload' | 'details'
> & { payload: Payload; details: Details };

export const totalCents = (
  operation: Pick<Operation, 'amountCents' | 'feeCents'>,
) => operation.amountCents + operation.feeCents;
