import type { OperationRequest } from '../../domain/payments/api';
import type { HttpClient } from '../httpClient';

/** A top-up of the customer's own number, unless another is given. */
export const topUpRequest = (
  customer: { accountId: string; phone: string },
  { phone = customer.phone, operator = 'iliad', amountCents = 1000 } = {},
): OperationRequest => ({
  accountId: customer.accountId,
  kind: 'topUp',
  amountCents,
  payload: { operator, phone },
});

export const creditOf = async (simulator: HttpClient, phone: string) =>
  (await simulator.get<{ receivedCents: number }>(`/phones/${phone}`))
    .receivedCents;
