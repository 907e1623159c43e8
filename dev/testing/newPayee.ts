import { randomInt } from 'node:crypto';
import type { HttpClient } from '../httpClient';
import { otherBankIban, type Payee } from '../simulator/bankPayees';

/** An account at another bank, which behaves as asked. */
export async function newPayee(
  { simulator }: { simulator: HttpClient },
  behaviour: Partial<Payee> = {},
) {
  const iban = otherBankIban(randomInt(1e9, 1e12));
  const name = behaviour.holders?.[0] ?? 'Ilaria Montanari';
  await simulator.put(`/payees/${iban}`, { holders: [name], ...behaviour });
  return {
    name,
    iban,
    /** What has reached it: the money, and how many pacs.008 and pacs.028. */
    seen: () =>
      simulator.get<{
        receivedCents: number;
        transfers: number;
        statusRequests: number;
      }>(`/payees/${iban}`),
  };
}
