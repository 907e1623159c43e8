import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { topUpRequest } from '../../dev/testing/topUps';
import { createOperation } from '../../domain/payments/api';

const bank = bankForTests();

test('a payment leaves while the job queue is stuck', async () => {
  const anna = await bank.newCustomer();
  await bank.db.transaction(async tx => {
    await tx.unprepared('lock graphile_worker._private_jobs');
    expect(await anna.pay(topUpRequest(anna))).toMatchObject({
      status: 'executed',
    });
  });
});

test('authorising answers with the payment alone, before the gateway does', async () => {
  const anna = await bank.newCustomer();
  const open = await anna.call(createOperation, { body: topUpRequest(anna) });
  await bank.simulator.put('/faults/topup', {
    mode: 'slow',
    delayMs: 300,
    times: 1,
  });

  const authorised = await anna.authorise(open);
  expect(authorised.status).toBe('pending');
  expect(Object.keys(authorised)).toEqual(Object.keys(open));

  await bank.services.followUps.finished();
  expect(
    await bank.db.find(
      'select status, attempts from operations where id = $1',
      [open.id],
    ),
  ).toEqual({ status: 'executed', attempts: 1 });
});
