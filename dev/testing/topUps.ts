import type { OperationRequest } from '../../domain/payments/api';
import { saveQuickRepeat } from '../../domain/quickRepeat/api';
import type { HttpClient } from '../httpClient';
import type { TestCustomer } from './newCustomer';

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

export const nthNumber = (index: number) =>
  `+39366${String(index).padStart(7, '0')}`;

/** Pays a top-up and saves it to quick-repeat. */
export async function savedTopUp(
  customer: TestCustomer,
  order?: Parameters<typeof topUpRequest>[1],
  label?: string,
) {
  const { id } = await customer.pay(topUpRequest(customer, order));
  return customer.call(saveQuickRepeat, { body: { operationId: id, label } });
}
