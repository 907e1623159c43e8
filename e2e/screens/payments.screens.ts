import { DEMO_LOGINS } from '../../dev/demo/logins';
import { newPayee } from '../../dev/testing/newPayee';
import { topUpRequest } from '../../dev/testing/topUps';
import { transferRequest } from '../../dev/transferRequest';
import { addDays, romeDay } from '../../domain/calendar/days';
import { STAGE_NAMES } from '../../domain/checkout/stage';
import { createOperation } from '../../domain/payments/api';
import { saveQuickRepeat } from '../../domain/quickRepeat/api';
import { returnTransfer } from '../../domain/transfers/backoffice';
import { AUTHORISE_BUTTON, authoriseByCode } from '../support/payments';
import { tour } from './tour';

tour('the Pay hub and the payments list', async ({ phone, t, shot }) => {
  await phone.signIn(DEMO_LOGINS.giulia);
  await phone.tap(t('payments.title'));
  await shot('hub');
  await phone.tap(t('payments.list.title'));
  await shot('list');
  await phone.tap(t('common.back'));
  await phone.goOffline();
  await shot('hub-offline');
});

tour(
  'no payments, then a pending one',
  async ({ bank, phone, t, language, shot }) => {
    const customer = await bank.newCustomer({ language });
    await phone.signIn(customer);
    await phone.tap(t('quickRepeat.allSpoken'));
    await shot('quick-repeat-empty');
    await phone.tap(t('quickRepeat.emptyAction'));
    await phone.tap(t('payments.list.title'));
    await shot('list-empty');
    await phone.tap(t('payments.list.emptyAction'));

    await bank.simulator.put(`/phones/${customer.phone}`, {
      answerAfterMs: 120_000,
    });
    await customer.authorise(
      await customer.call(createOperation, { body: topUpRequest(customer) }),
    );
    await phone.tap(t('payments.list.title'));
    await phone.tap(`${STAGE_NAMES.pending[language]} ·`);
    await shot('pending');
  },
);

tour('how a transfer ends', async ({ bank, phone, t, language, shot }) => {
  const customer = await bank.newCustomer({
    language,
    balanceCents: 250_000_000,
  });
  const order = async (behaviour, terms?) =>
    customer.authorise(
      await customer.call(createOperation, {
        body: await transferRequest(
          customer,
          await newPayee(bank, behaviour),
          terms,
        ),
      }),
    );
  await order(
    {
      holders: [
        'Cooperativa Sociale Agricola di Comunita Le Terre del Brenta e del Po',
      ],
    },
    {
      kind: 'transfer',
      amountCents: 1_450_000,
      executionDate: addDays(romeDay(bank.clock.now()), 30),
    },
  );
  const paid = await customer.settled(
    await order({ holders: ['Cascina Verde Soc. Coop.'] }),
  );
  await customer.call(saveQuickRepeat, {
    body: { operationId: paid.id, label: 'Cassetta' },
  });

  await phone.signIn(customer);
  await phone.tap('Cassetta');
  await phone.tap(t('common.continue'));
  await phone.text(t('transfers.check.match.title')).waitFor();
  await phone.tap(t('common.continue'));
  await phone.control(AUTHORISE_BUTTON).waitFor();
  await shot('review');
  await authoriseByCode(phone);
  await phone.text(t('payments.outcome.transfer.executed')).waitFor();
  await shot('executed');

  await order({ holders: ['Paolo Lenti'], answerAfterMs: 600_000 });
  await bank.backoffice.call(returnTransfer, {
    body: { reference: paid.reference, reason: 'AC04' },
  });
  bank.clock.advance(11_000);
  await bank.sweep();
  await phone.tap(t('common.backHome'));
  await phone.tap(t('payments.title'));
  await phone.tap(t('payments.list.title'));
  await shot('list-long-names');
  await phone.tap('Paolo Lenti');
  await phone.text(t('payments.next.released')).waitFor();
  await shot('pending-released');
  await phone.tap(t('common.close'));

  await phone.tap(`${STAGE_NAMES.returned[language]} ·`);
  await phone.text(t('payments.money.returned')).waitFor();
  await shot('returned');
  await phone.tap(t('common.close'));

  await phone.tap('Cooperativa');
  await shot('scheduled');
  await phone.tap(t('payments.cancel.action'));
  await shot('cancel');
  await phone.tap(t('payments.cancel.confirm'));
  await phone.text(t('payments.outcome.transfer.cancelled')).waitFor();
  await shot('cancelled');
});
