import { afterEach, expect, test } from 'vitest';
import { otherBankIban } from '../../dev/simulator/bankPayees';
import { bankForTests } from '../../dev/testing/bankForTests';
import { newPayee } from '../../dev/testing/newPayee';
import { transferRequest } from '../../dev/transferRequest';
import { MINUTE_MS } from '../../domain/calendar/days';
import { createOperation } from '../../domain/payments/api';
import { checkPayee } from '../../domain/transfers/api';

const bank = bankForTests();
afterEach(async () => {
  await bank.simulator.put('/faults/vop', {});
  await bank.simulator.put('/faults/directory', {});
});

test('only a close match reveals a name', async () => {
  const anna = await bank.newCustomer();
  const { iban } = await newPayee(bank, {
    holders: ['Niccolò Serafini', 'Orti & Semi S.r.l.'],
  });
  const check = (name: string) =>
    anna.call(checkPayee, { body: { name, iban } });
  const common = {
    id: expect.any(String),
    instantReachable: true,
    bankName: 'Banca delle Tre Valli',
  };

  expect(await check(' niccolo’  SERAFINI')).toEqual({
    ...common,
    result: 'match',
  });
  expect(await check('Orti & Semi srl')).toEqual({
    ...common,
    result: 'match',
  });
  expect(await check('Teresa Serafini')).toEqual({
    ...common,
    result: 'noMatch',
  });
  expect(await check('Nicolò Serafini')).toEqual({
    ...common,
    result: 'closeMatch',
    suggestedName: 'Niccolò Serafini',
  });
});

test.each([
  ['vop', { mode: 'down' }],
  ['vop', { mode: 'garbled' }],
  ['vop', { mode: 'slow', delayMs: 7000 }],
  ['directory', { mode: 'down' }],
])(
  'with the %s gateway %o the result is unavailable',
  async (gateway, fault) => {
    const anna = await bank.newCustomer();
    const payee = await newPayee(bank);
    await bank.simulator.put(`/faults/${gateway}`, fault);
    expect(await anna.call(checkPayee, { body: payee })).toMatchObject({
      result: 'unavailable',
    });
  },
);

test('an unknown account, or a bank outside the scheme, cannot be verified', async () => {
  const anna = await bank.newCustomer();
  for (const body of [
    { name: 'Ugo Re', iban: otherBankIban(77) },
    await newPayee(bank, { verifiesPayees: false }),
  ]) {
    expect(await anna.call(checkPayee, { body })).toMatchObject({
      result: 'unavailable',
    });
  }
  await expect(
    anna.call(checkPayee, {
      body: await newPayee(bank, { bankUnknown: true }),
    }),
  ).rejects.toMatchObject({
    fields: { iban: 'bankUnknown' },
  });
});

test('the directory is not asked twice about an IBAN', async () => {
  const anna = await bank.newCustomer();
  const payee = await newPayee(bank);
  await anna.call(checkPayee, { body: payee });
  await bank.simulator.put('/faults/directory', { mode: 'down' });
  expect(await anna.call(checkPayee, { body: payee })).toMatchObject({
    result: 'match',
  });
});

test.each([
  ['closeMatch', 'Ilaria Montanaro', {}],
  ['noMatch', 'Ugo Re', {}],
  ['unavailable', 'Ugo Re', { verifiesPayees: false }],
])(
  '%s needs an acknowledgement, and both are stored',
  async (vopResult, name, behaviour) => {
    const anna = await bank.newCustomer();
    const body = await transferRequest(anna, {
      ...(await newPayee(bank, behaviour)),
      name,
    });

    await expect(anna.call(createOperation, { body })).rejects.toMatchObject({
      code: 'warningNotAcknowledged',
    });
    expect(
      await anna.pay({ ...body, warningAcknowledged: true }),
    ).toMatchObject({
      status: 'executed',
      vopResult,
      vopSuggestedName: vopResult === 'closeMatch' ? 'Ilaria Montanari' : null,
      warningAcknowledged: true,
    });
  },
);

test('a check serves only its customer, name and IBAN, for ten minutes', async () => {
  const [anna, other] = [await bank.newCustomer(), await bank.newCustomer()];
  const body = await transferRequest(anna, await newPayee(bank));
  const refused = (attempt: Promise<unknown>) =>
    expect(attempt).rejects.toMatchObject({ code: 'payeeCheckRequired' });

  for (const change of [
    { payeeCheckId: undefined },
    { payload: { ...body.payload, payeeName: 'Ugo Re' } },
    { payload: { ...body.payload, iban: otherBankIban(78) } },
  ]) {
    await refused(anna.call(createOperation, { body: { ...body, ...change } }));
  }
  await refused(
    other.call(createOperation, {
      body: { ...body, accountId: other.accountId },
    }),
  );

  bank.clock.advance(10 * MINUTE_MS);
  await anna.signIn();
  await refused(anna.call(createOperation, { body }));
});

test('a long name is verified in full, and sent as its first 70 characters', async () => {
  const anna = await bank.newCustomer();
  const name =
    'Associazione per la Tutela dei Sentieri e dei Muretti a Secco delle Valli Ombrose ODV';
  const body = await transferRequest(
    anna,
    await newPayee(bank, { holders: [name] }),
  );

  await expect(anna.call(createOperation, { body })).rejects.toMatchObject({
    fields: { 'payload.payeeName': 'payeeNameTooLong' },
  });
  const payload = { ...body.payload, payeeName: name.slice(0, 70) };
  expect(await anna.pay({ ...body, payload })).toMatchObject({
    status: 'executed',
    vopResult: 'match',
  });
});

test('a customer gets 30 checks a minute', async () => {
  const anna = await bank.newCustomer();
  const { name, iban } = await newPayee(bank);
  const check = async () =>
    (await anna.send('POST', checkPayee.path, { name, iban })).status;

  const statuses = await Promise.all(Array.from({ length: 32 }, check));
  expect(statuses.filter(status => status === 429)).toHaveLength(2);
  bank.clock.advance(MINUTE_MS);
  expect(await check()).toBe(201);
});
