import { describe, expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { creditOf, topUpRequest } from '../../dev/testing/topUps';
import { MINUTE_MS } from '../../domain/calendar/days';
import { createOperation, getOperation } from '../../domain/payments/api';
import { listOperators } from '../../domain/topUps/api';
import { putOperator } from '../../domain/topUps/backoffice';

const bank = bankForTests();

const prepare = (customer, order) =>
  customer.call(createOperation, { body: topUpRequest(customer, order) });

describe('before authorisation', () => {
  test('the four networks come first among the operators', async () => {
    const { items } = await (await bank.newCustomer()).call(listOperators);
    const ids = items.map(operator => operator.id);
    expect(ids.slice(0, 4)).toEqual(['tim', 'vodafone', 'windtre', 'iliad']);
    expect(ids).toContain('postemobile');
  });

  test('a number is read however it was typed or pasted', async () => {
    const customer = await bank.newCustomer();
    for (const [typed, phone] of [
      ['0039 347 120 5566', '+393471205566'],
      ['\u202a+39 347\u00a0120-5566\u202c', '+393471205566'],
      ['335 612345', '+39335612345'],
      ['393 1205566', '+393931205566'],
    ]) {
      const { payload } = await prepare(customer, {
        phone: typed,
        operator: ' TIM',
      });
      expect(payload).toEqual({ operator: 'tim', phone });
    }
  });

  test.each([
    [{ amountCents: 1500 }, { amountCents: 'cutNotOffered' }],
    [{ operator: 'nobody' }, { 'payload.operator': 'operatorUnknown' }],
    [{ phone: '049 8771111' }, { 'payload.phone': 'phoneLandline' }],
    [{ phone: '+33 6 12 34 56 78' }, { 'payload.phone': 'phoneForeign' }],
  ])('%o is refused at its field', async (order, fields) => {
    await expect(
      prepare(await bank.newCustomer(), order),
    ).rejects.toMatchObject({ status: 422, fields });
  });

  test('an operator out of service is refused, also for a top-up already prepared', async () => {
    const customer = await bank.newCustomer({ balanceCents: 5000 });
    const prepared = await prepare(customer, { operator: 'spusu' });
    const spusu = await bank.backoffice.call(putOperator, {
      params: { id: 'spusu' },
      body: { name: 'Spusu', inService: false },
    });

    expect((await customer.call(listOperators)).items).toContainEqual(spusu);
    const refusal = { code: 'operatorOutOfService' };
    await expect(
      prepare(customer, { operator: 'spusu' }),
    ).rejects.toMatchObject(refusal);
    await expect(customer.authorise(prepared)).rejects.toMatchObject(refusal);
    expect((await customer.balances()).available).toBe(5000);
  });

  test('the SMS names the amount and the number', async () => {
    const customer = await bank.newCustomer();
    await customer.requestCode(
      await prepare(customer, { phone: '3471205566' }),
    );
    expect((await customer.lastSms()).text).toMatch(/10,00 EUR.*347 120 5566/);
  });

  test('the same top-up draws a warning for a quarter of an hour', async () => {
    const customer = await bank.newCustomer();
    const { authorisedAt } = await customer.pay(topUpRequest(customer));
    expect((await prepare(customer)).similarPaymentAt).toBe(authorisedAt);
    expect(
      (await prepare(customer, { amountCents: 500 })).similarPaymentAt,
    ).toBeNull();

    bank.clock.advance(16 * MINUTE_MS);
    await customer.signIn();
    expect((await prepare(customer)).similarPaymentAt).toBeNull();
  });
});

describe('endings', () => {
  test("credited, with the operator's reference", async () => {
    const customer = await bank.newCustomer({ balanceCents: 5000 });
    expect(await customer.pay(topUpRequest(customer))).toMatchObject({
      status: 'executed',
      providerReference: expect.stringMatching(/^ILI\d+$/),
    });
    expect(await customer.balances()).toEqual({
      available: 4000,
      accounting: 4000,
    });
    expect(await creditOf(bank.simulator, customer.phone)).toBe(1000);
  });

  test.each([
    ['wrongOperator', { operator: 'tim' }],
    ['unknownNumber', { unknown: true }],
    ['outOfService', { refusal: 'outOfService' }],
  ])('%s releases the money', async (reason, line) => {
    const customer = await bank.newCustomer({ balanceCents: 5000 });
    await bank.simulator.put(`/phones/${customer.phone}`, line);
    expect(await customer.pay(topUpRequest(customer))).toMatchObject({
      status: 'rejected',
      reason,
    });
    expect(await customer.balances()).toEqual({
      available: 5000,
      accounting: 5000,
    });
    expect(await creditOf(bank.simulator, customer.phone)).toBe(0);
  });

  test('a silent operator leaves it pending, with the money held, until it answers', async () => {
    const customer = await bank.newCustomer({ balanceCents: 5000 });
    await bank.simulator.put(`/phones/${customer.phone}`, {
      answerAfterMs: 60 * MINUTE_MS,
    });
    const { id } = await customer.authorise(await prepare(customer));
    bank.clock.advance(2 * MINUTE_MS);
    await bank.sweep();
    expect(await customer.call(getOperation, { params: { id } })).toMatchObject(
      { status: 'pending' },
    );
    expect(await customer.balances()).toEqual({
      available: 4000,
      accounting: 5000,
    });

    await bank.simulator.put(`/phones/${customer.phone}`, {});
    expect((await customer.settled({ id })).status).toBe('executed');
    expect(await creditOf(bank.simulator, customer.phone)).toBe(1000);
  });

  test.each(['lostReply', 'garbled', 'down'])(
    'after a gateway fault (%s) it is charged and delivered once',
    async mode => {
      const customer = await bank.newCustomer({ balanceCents: 5000 });
      await bank.simulator.put('/faults/topup', { mode, times: 1 });
      expect((await customer.pay(topUpRequest(customer))).status).toBe(
        'executed',
      );
      expect((await customer.balances()).accounting).toBe(4000);
      expect(await creditOf(bank.simulator, customer.phone)).toBe(1000);
    },
  );
});
