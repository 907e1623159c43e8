import { listAccounts } from '../../../domain/accounts/api';
import { getReceipt, listOperations } from '../../../domain/checkout/api';
import * as api from '../../../domain/payments/api';
import * as quickRepeat from '../../../domain/quickRepeat/api';
import * as topUps from '../../../domain/topUps/api';
import * as transfers from '../../../domain/transfers/api';
import { DEMO_LOGINS } from '../../demo/logins';
import { SAMPLE_PAYEES } from '../../demo/payees';
import { firstOf, type Recorder } from './recorder';

async function pay(
  { customer, record, recordAs }: Recorder,
  request: Omit<api.OperationRequest, 'accountId'>,
) {
  const account = firstOf((await customer.call(listAccounts)).items);
  const { id } = await recordAs({ when: { kind: request.kind } })(
    api.createOperation,
    {
      body: { ...request, accountId: account.id },
    },
  );
  const params = { id };
  await recordAs({ after: api.createOperation })(api.getOperation, { params });
  const challenge = await record(api.challengeOperation, {
    params,
    body: { method: 'code' },
  });
  await record(api.authoriseOperation, {
    params,
    body: await customer.proofFor(challenge),
  });
  await customer.settled(params);
  return recordAs({ after: api.authoriseOperation })(api.getOperation, {
    params,
  });
}

async function transfer(recorder: Recorder) {
  const { record } = recorder;
  const { name, iban } = SAMPLE_PAYEES.match;
  await record(api.getLimits);
  await record(transfers.listRecentPayees);
  const { perPaymentCents, perDayCents } = await record(
    transfers.getInstantLimits,
  );
  const limits = { perPaymentCents, perDayCents };
  await record(transfers.challengeInstantLimits, {
    body: { ...limits, method: 'code' },
  });
  await record(transfers.setInstantLimits, { body: limits });

  const check = await record(transfers.checkPayee, { body: { name, iban } });
  return pay(recorder, {
    kind: 'instantTransfer',
    amountCents: 4000,
    payload: { payeeName: name, iban, purpose: 'Cena di sabato' },
    payeeCheckId: check.id,
  });
}

async function topUp(recorder: Recorder) {
  const { record, recordAs } = recorder;
  await recordAs({ items: Infinity })(topUps.listOperators);
  const { id } = firstOf((await record(topUps.listRecentNumbers)).items);
  await record(topUps.nameNumber, { params: { id }, body: { name: 'Luca' } });
  await record(topUps.forgetNumber, { params: { id } });
  await pay(recorder, {
    kind: 'topUp',
    amountCents: 1000,
    payload: { operator: 'iliad', phone: DEMO_LOGINS.giulia.phone },
  });
}

async function history({ record, recordAs }: Recorder) {
  for (const group of ['past', 'pending', 'scheduled'] as const) {
    const { items } = await recordAs({ when: { group }, items: 1 })(
      listOperations,
      { query: { group } },
    );
    for (const { id } of items) {
      await record(api.getOperation, { params: { id } });
      if (group === 'scheduled')
        await record(api.cancelOperation, { params: { id } });
    }
  }
}

export async function payments(recorder: Recorder) {
  const { record } = recorder;
  await history(recorder);
  await topUp(recorder);
  const sent = await transfer(recorder);
  await record(getReceipt, { params: { id: sent.id }, query: {} });

  await record(quickRepeat.listQuickRepeats);
  const { id, label } = await record(quickRepeat.saveQuickRepeat, {
    body: { operationId: sent.id },
  });
  await record(quickRepeat.renameQuickRepeat, {
    params: { id },
    body: { label },
  });
  await record(quickRepeat.deleteQuickRepeat, { params: { id } });
}
