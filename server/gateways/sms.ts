import { randomUUID } from 'node:crypto';
import { object, string } from '../../domain/api/yup';
import type { Gateway } from './gateway';

const receiptSchema = object({ id: string().required() });

export async function sendSms(
  gateway: Gateway,
  message: { to: string; text: string },
) {
  await gateway.json(
    { path: '/messages', body: message, idempotencyKey: randomUUID() },
    receiptSchema,
  );
}
