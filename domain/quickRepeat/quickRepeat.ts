import stableJson from 'fast-json-stable-stringify';
import { cents, id, moment, oneOf } from '../api/schemas';
import { number, object, string, type InferType } from '../api/yup';
import { KIND_RULES } from '../payments/kinds';
import {
  kindData,
  OPERATION_KINDS,
  type Operation,
} from '../payments/operation';

export const MAX_QUICK_REPEATS = 20;
export const LABEL_MAX_LENGTH = 40;

export const quickRepeatSchema = object({
  id: id(),
  customerId: id(),
  accountId: id(),
  label: string().required(),
  kind: oneOf(OPERATION_KINDS),
  payload: kindData(),
  payee: string().required(),
  amountCents: cents(),
  useCount: number().required(),
  lastUsedAt: moment(),
});
export type QuickRepeat = InferType<typeof quickRepeatSchema>;

type Payment = Pick<Operation, 'kind' | 'payload'>;

/** What a repeat of this payment starts from; nothing where repeating makes no sense. */
export function repeatOf({ kind, payload }: Payment): Payment | undefined {
  const kept = KIND_RULES[kind].repeatable?.(payload);
  return kept && { kind, payload: kept };
}

/** Two repeats are the same thing when this is equal, whatever their amounts. */
export const identityOf = ({ kind, payload }: Payment) =>
  stableJson([kind, payload]);
