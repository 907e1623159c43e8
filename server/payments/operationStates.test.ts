import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { newPayee } from '../../dev/testing/newPayee';
import { wrongProof } from '../../dev/testing/wrongProof';
import { transferRequest } from '../../dev/transferRequest';
import { addDays, romeDay, romeMoment } from '../../domain/calendar/days';
import { isWorkingDay } from '../../domain/calendar/workingDays';
import * as api from '../../domain/payments/api';

const bank = bankForTests({ now: '2027-03-10T08:00:00Z' });
const OPENING_CENTS = 10_000;

const step = fc.record({
  action: fc.constantFrom(
    'create',
    'create',
    'authorise',
    'authorise',
    'guess',
    'guess',
    'cancel',
    'nextDay',
  ),
  pick: fc.nat(2),
  cents: fc.constantFrom(1500, 4000, 7000),
  future: fc.boolean(),
  outcome: fc.constantFrom('accept', 'accept', 'reject'),
});

function nextWorkingDay() {
  let day = addDays(romeDay(bank.clock.now()), 1);
  while (!isWorkingDay(day)) day = addDays(day, 1);
  return day;
}

/** The rules once more, with no database. Each action gives the refusal that it expects. */
function newModel() {
  const model = {
    balance: OPENING_CENTS,
    failures: 0,
    payments: [],
    scheduled: [],
  };
  const send = payment => {
    payment.status = payment.outcome === 'accept' ? 'executed' : 'rejected';
    if (payment.status === 'executed') model.balance -= payment.cents;
  };
  const short = payment => !payment.future && payment.cents > model.balance;

  return Object.assign(model, {
    create(payment) {
      if (short(payment)) return 'insufficientFunds';
      model.payments.unshift(
        Object.assign(payment, { status: 'awaitingAuth', guesses: 0 }),
      );
    },
    authorise(payment) {
      if (payment.status !== 'awaitingAuth') return 'operationNotOpen';
      if (model.failures === 5) return 'locked';
      if (short(payment)) return 'insufficientFunds';
      model.failures = 0;
      if (!payment.future) return send(payment);
      payment.status = 'pending';
      model.scheduled.push(payment);
    },
    guess(payment) {
      if (payment.status !== 'awaitingAuth') return 'operationNotOpen';
      if (model.failures === 5) return 'locked';
      const [failures, guesses] = [++model.failures, ++payment.guesses];
      if (failures < 5 && guesses < 3) return 'wrongCode';
      payment.status = 'rejected';
      return failures === 5 ? 'locked' : 'tooManyWrongCodes';
    },
    cancel(payment) {
      if (payment.cancelled) return;
      if (!['awaitingAuth', 'pending'].includes(payment.status))
        return 'operationNotCancellable';
      Object.assign(payment, { status: 'rejected', cancelled: true });
    },
    nextDay() {
      model.failures %= 5;
      for (const payment of model.payments) {
        if (payment.status === 'awaitingAuth') payment.status = 'rejected';
      }
      for (const payment of model.scheduled.filter(
        ({ status }) => status === 'pending',
      )) {
        if (payment.cents > model.balance) payment.status = 'failed';
        else send(payment);
      }
    },
  });
}

const realActions = anna => ({
  async create(payment) {
    const body = await transferRequest(anna, await newPayee(bank, payment), {
      kind: 'transfer',
      amountCents: payment.cents,
      executionDate: payment.future ? nextWorkingDay() : undefined,
    });
    payment.id = (await anna.call(api.createOperation, { body })).id;
  },
  authorise: anna.authorise,
  guess: async params =>
    anna.call(api.authoriseOperation, {
      params,
      body: wrongProof(await anna.requestCode(params)),
    }),
  cancel: params => anna.call(api.cancelOperation, { params }),
  async nextDay() {
    bank.clock.set(romeMoment(nextWorkingDay(), '09:00'));
    await bank.sweep();
    // Stays signed in without a code, which would reset the count of failures.
    await bank.db.run(
      "insert into sessions values (sha256($1), $2, 'infinity', 'infinity') on conflict do nothing",
      [Buffer.from(anna.session.accessToken), anna.id],
    );
  },
});

test(
  'payments move through their states as a plain model says',
  { timeout: 180_000 },
  async () => {
    const seen = new Set();
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 25, maxLength: 30 }),
      async steps => {
        const anna = await bank.newCustomer({ balanceCents: OPENING_CENTS });
        const [model, real] = [newModel(), realActions(anna)];
        const statuses = () =>
          bank.db.all(
            'select id, status from operations where customer_id = $1 order by created_at desc',
            [anna.id],
          );

        for (const { action, pick, ...terms } of steps) {
          const payment = action === 'create' ? terms : model.payments[pick];
          if (!payment) continue;
          const refusal = await real[action](payment).then(
            () => undefined,
            error => error.code ?? error,
          );
          expect(refusal).toBe(model[action](payment));

          await expect
            .poll(statuses, { interval: 10 })
            .toEqual(model.payments.map(({ id, status }) => ({ id, status })));
          expect(await anna.balances()).toEqual({
            available: model.balance,
            accounting: model.balance,
          });
          model.payments.forEach(({ status }) => seen.add(status));
        }
      },
    );

    await fc.assert(property, { numRuns: 30, endOnFailure: true });
    expect([...seen].sort()).toEqual([
      'awaitingAuth',
      'executed',
      'failed',
      'pending',
      'rejected',
    ]);
  },
);
