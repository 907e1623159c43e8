import { expect, test } from 'vitest';
import { httpClient } from '../dev/httpClient';
import { bankForTests } from '../dev/testing/bankForTests';

// Other tests call through the declarations in domain/, so they would follow a renaming.
const bank = bankForTests();

test('another program pays with the paths and fields that it was written against', async () => {
  const anna = await bank.newCustomer({ balanceCents: 10_000 });
  const program = httpClient(bank.url, anna.session.accessToken);
  const iban = 'ME25999000000000471183';
  await bank.simulator.put(`/payees/${iban}`, { holders: ['Milo Vuković'] });

  const check = await program.post('/v1/payee-checks', {
    name: 'Milo Vukovich',
    iban,
  });
  expect(check).toMatchObject({
    result: 'closeMatch',
    suggestedName: 'Milo Vuković',
    instantReachable: true,
  });

  const { id, status } = await program.post(
    '/v1/operations',
    {
      accountId: anna.accountId,
      kind: 'instantTransfer',
      amountCents: 4000,
      payload: { payeeName: 'Milo Vukovich', iban, purpose: 'Cena' },
      executionDate: null,
      payeeCheckId: check.id,
      warningAcknowledged: true,
    },
    { 'Idempotency-Key': 'dinner' },
  );
  expect(status).toBe('awaitingAuth');

  const { challengeId } = await program.post(`/v1/operations/${id}/challenge`, {
    method: 'code',
  });
  const inbox = await bank.simulator.get(`/sms?to=${anna.phone}`);
  await program.post(`/v1/operations/${id}/authorise`, {
    challengeId,
    code: inbox.items[0].code,
  });
  await anna.settled({ id });

  expect(await program.get(`/v1/operations/${id}`)).toMatchObject({
    status: 'executed',
    feeCents: 0,
    vopResult: 'closeMatch',
    vopSuggestedName: 'Milo Vuković',
  });
  expect(await bank.simulator.get(`/payees/${iban}`)).toMatchObject({
    receivedCents: 4000,
  });
  expect((await program.get('/v1/accounts')).items).toMatchObject([
    {
      customerId: anna.id,
      availableBalanceCents: 6000,
      accountingBalanceCents: 6000,
    },
  ]);
  const found = await program.get(
    `/v1/accounts/${anna.accountId}/movements?search=cena&minCents=4000&maxCents=4000`,
  );
  expect(found.items).toMatchObject([{ amountCents: -4000, operationId: id }]);
});
