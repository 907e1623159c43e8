import { randomUUID } from 'node:crypto';
import { romeDay } from '../../domain/calendar/days';
import { workingDayFrom } from '../../domain/calendar/workingDays';
import {
  writeCreditTransfer,
  type CreditTransfer,
} from '../iso20022/creditTransfer';
import { readStatusReport } from '../iso20022/statusReport';
import { writeStatusRequest } from '../iso20022/statusRequest';
import { GatewayError, type Gateway } from './gateway';

// Short enough that a silent bank is asked again within five seconds.
const TIMEOUT_MS = 3500;

async function exchange(
  gateway: Gateway,
  transfer: CreditTransfer,
  call: { path: string; body: string; idempotencyKey: string },
) {
  const report = readStatusReport(
    await gateway.text({
      ...call,
      headers: { 'content-type': 'application/xml' },
      timeoutMs: TIMEOUT_MS,
    }),
  );
  if (report?.transactionId !== transfer.transactionId)
    throw new GatewayError('clearing', 'garbled');
  return report;
}

export function sendTransfer(
  gateway: Gateway,
  transfer: CreditTransfer,
  at: Date,
) {
  const today = romeDay(at);
  return exchange(gateway, transfer, {
    path: '/sepa/v1/transfers',
    body: writeCreditTransfer(
      transfer,
      at,
      transfer.instant ? today : workingDayFrom(today),
    ),
    idempotencyKey: transfer.transactionId,
  });
}

export const askStatus = (
  gateway: Gateway,
  transfer: CreditTransfer,
  at: Date,
) =>
  exchange(gateway, transfer, {
    path: '/sepa/v1/status-requests',
    body: writeStatusRequest(transfer, {
      fromBic: transfer.payerBic,
      toBic: transfer.payeeBic,
      at,
    }),
    idempotencyKey: randomUUID(),
  });
