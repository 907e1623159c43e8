import { randomUUID } from 'node:crypto';
import { line } from '../../domain/api/schemas';
import { noticeLookupSchema } from '../../domain/slips/api';
import { noticeSchema } from '../../domain/slips/notice';
import type { Gateway } from './gateway';

const answerSchema = noticeLookupSchema.shape({
  // One debt has one id, by whichever of its codes it was found.
  notice: noticeSchema
    .shape({ id: line(100) })
    .nullable()
    .default(null),
});

export const askAboutNotice = (
  gateway: Gateway,
  kind: string,
  payload: object,
) =>
  gateway.json(
    {
      path: '/notice-lookups',
      body: { kind, payload },
      idempotencyKey: randomUUID(),
    },
    answerSchema,
  );
