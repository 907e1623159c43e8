import type { Day } from '../domain/calendar/days';
import type { OperationRequest } from '../domain/payments/api';
import { checkPayee } from '../domain/transfers/api';
import type { HttpClient } from './httpClient';

export interface TransferTerms {
  kind?: 'transfer' | 'instantTransfer';
  amountCents?: number;
  purpose?: string;
  executionDate?: Day;
  warningAcknowledged?: boolean;
}

/** Verifies the payee, as the app does, and gives the request that creates the transfer. */
export async function transferRequest(
  payer: { call: HttpClient['call']; accountId: string },
  { name, iban }: { name: string; iban: string },
  { purpose = 'Quota', ...terms }: TransferTerms = {},
): Promise<OperationRequest> {
  const check = await payer.call(checkPayee, { body: { name, iban } });
  return {
    kind: 'instantTransfer',
    amountCents: 4000,
    ...terms,
    accountId: payer.accountId,
    payload: { payeeName: name, iban, purpose },
    payeeCheckId: check.id,
  };
}
