import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { newPayee } from '../../dev/testing/newPayee';
import { transferRequest } from '../../dev/transferRequest';
import { DAY_MS } from '../../domain/calendar/days';
import { authoriseOperation, createOperation } from '../../domain/payments/api';
import {
  challengeInstantLimits,
  getInstantLimits,
  setInstantLimits,
} from '../../domain/transfers/api';

const bank = bankForTests({ now: '2027-01-12T09:00:00Z' });
const NONE = { perPaymentCents: null, perDayCents: null };

async function limitedTo(limits: object) {
  const anna = await bank.newCustomer();
  await anna.call(setInstantLimits, { body: { ...NONE, ...limits } });
  return anna;
}

test('a limit per payment stops instant transfers alone', async () => {
  const anna = await limitedTo({ perPaymentCents: 4000 });
  const body = await transferRequest(anna, await newPayee(bank), {
    amountCents: 4001,
  });

  await expect(anna.pay(body)).rejects.toMatchObject({
    fields: { amountCents: 'instantLimitExceeded' },
    limitCents: 4000,
  });
  expect(await anna.pay({ ...body, amountCents: 4000 })).toMatchObject({
    status: 'executed',
  });
  expect(await anna.pay({ ...body, kind: 'transfer' })).toMatchObject({
    status: 'executed',
  });
});

test('a daily limit holds against parallel authorisations, and starts afresh each day', async () => {
  const anna = await limitedTo({ perDayCents: 9000 });
  const payee = await newPayee(bank);
  const body = await transferRequest(anna, payee);
  const ready = [];
  for (let count = 0; count < 4; count++) {
    const { id } = await anna.call(createOperation, { body });
    ready.push({ params: { id }, body: await anna.requestCode({ id }) });
  }

  const outcomes = await Promise.allSettled(
    ready.map(input => anna.call(authoriseOperation, input)),
  );
  expect(
    outcomes.filter(outcome => outcome.status === 'fulfilled'),
  ).toHaveLength(2);
  await expect(anna.pay(body)).rejects.toMatchObject({
    code: 'instantDailyLimitExceeded',
    remainingCents: 1000,
  });

  for (const { params } of ready) await anna.settled(params);
  bank.clock.advance(DAY_MS);
  await anna.signIn();
  expect(await anna.pay(await transferRequest(anna, payee))).toMatchObject({
    status: 'executed',
  });
});

test('raising or removing a limit needs a code that is bound to the new figures', async () => {
  const anna = await limitedTo({ perPaymentCents: 4000 });
  const raised = { ...NONE, perPaymentCents: 50_000 };
  for (const body of [raised, NONE]) {
    await expect(anna.call(setInstantLimits, { body })).rejects.toMatchObject({
      code: 'limitRaiseNotAuthorised',
    });
  }

  const proof = await anna.proofFor(
    await anna.call(challengeInstantLimits, {
      body: { ...raised, method: 'code' },
    }),
  );
  expect((await anna.lastSms()).text).toContain('500,00 EUR');
  await expect(
    anna.call(setInstantLimits, { body: { ...NONE, proof } }),
  ).rejects.toMatchObject({ code: 'challengeInvalid' });
  await anna.call(setInstantLimits, { body: { ...raised, proof } });
  expect(await anna.call(getInstantLimits)).toMatchObject(raised);
});

test('a limit stays within the bank’s caps', async () => {
  await expect(
    limitedTo({ perPaymentCents: 1_500_001, perDayCents: 3_000_001 }),
  ).rejects.toMatchObject({
    fields: { perPaymentCents: 'limitAboveCap', perDayCents: 'limitAboveCap' },
  });
});
