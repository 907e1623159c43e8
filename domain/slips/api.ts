import { endpoint } from '../api/endpoint';
import { oneOf } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { kindData } from '../payments/operation';
import { NOTICE_KINDS, NOTICE_STATUSES, noticeSchema } from './notice';

export const noticeLookupSchema = object({
  status: oneOf(NOTICE_STATUSES),
  notice: noticeSchema.nullable().default(null),
});
export type NoticeLookup = InferType<typeof noticeLookupSchema>;

export const lookUpNotice = endpoint({
  method: 'POST',
  path: '/v1/notice-lookups',
  summary:
    "Ask a slip's creditor for its payee, reason, due date and current amount",
  access: 'customer',
  body: object({ kind: oneOf(NOTICE_KINDS), payload: kindData() }),
  response: noticeLookupSchema,
});
