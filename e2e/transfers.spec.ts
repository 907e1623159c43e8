import { newPayee } from '../dev/testing/newPayee';
import { inGroupsOfFour } from '../domain/text';
import { expect, test } from './fixtures';
import { authoriseByCode, fillTransfer } from './support/payments';

test('acceptance 3: an IBAN with one digit changed gets an inline error, and Continue is off', async ({
  bank,
  phone,
  t,
}) => {
  const payee = await newPayee(bank);
  await phone.signIn(await bank.newCustomer());
  await fillTransfer(
    { phone, t },
    { ...payee, iban: ` iban: ${payee.iban.toLowerCase()}` },
  );
  await expect(phone.field('IBAN')).toHaveValue(inGroupsOfFour(payee.iban));
  await expect(phone.control('Continue')).toBeEnabled();

  await phone.fill({
    IBAN: payee.iban.replace(/\d$/, digit => String((Number(digit) + 1) % 10)),
  });
  await expect(phone.field('IBAN')).toHaveAccessibleDescription(
    t('errors.ibanChecksum'),
  );
  await expect(phone.control('Continue')).toBeDisabled();
});

test('acceptance 4: No match blocks Review until the warning is acknowledged', async ({
  bank,
  phone,
  t,
}) => {
  const payee = await newPayee(bank);
  await phone.signIn(await bank.newCustomer());
  await fillTransfer({ phone, t }, { ...payee, name: 'Ugo Re' });
  await phone.tap('Continue');

  await expect(phone.text('No match')).toBeVisible();
  await expect(phone.text(payee.name)).toBeHidden();
  await expect(phone.control('Proceed anyway')).toBeDisabled();
  await phone.tap('I understand');
  await phone.tap('Proceed anyway');
  await expect(phone.text('Review and authorise')).toBeVisible();
});

test('acceptance 5: 40 of 100 EUR sent instantly is executed, and leaves 60', async ({
  bank,
  phone,
  t,
}) => {
  const payee = await newPayee(bank);
  await phone.signIn(await bank.newCustomer({ balanceCents: 10_000 }));
  await fillTransfer({ phone, t }, payee, { purpose: 'Tè & caffè' });
  await phone.tap('Continue');
  await expect(phone.text('The name matches')).toBeVisible();
  await phone.tap('Continue');
  await expect(phone.text('Te + caffe')).toBeVisible();
  await authoriseByCode(phone);

  await expect(phone.text('Transfer executed')).toBeVisible({
    timeout: 10_000,
  });
  await expect(phone.text('€60.00')).toBeVisible();
  expect(await payee.seen()).toMatchObject({ receivedCents: 4000 });

  await phone.tap(t('common.backHome'));
  await fillTransfer({ phone, t }, { name: '', iban: '' });
  await phone.tap('Choose a payee');
  await phone.tap(inGroupsOfFour(payee.iban));
  await expect(phone.field('Payee')).toHaveValue(payee.name);
  await phone.tap('Continue');
  await expect(phone.text('The name matches')).toBeVisible();
  await phone.tap('Continue');
  await expect(phone.text(t('payments.review.duplicateTitle'))).toBeVisible();
});

test('acceptance 6: 15,000.01 EUR gets a limit error', async ({
  bank,
  phone,
  t,
}) => {
  await phone.signIn(await bank.newCustomer({ balanceCents: 2_000_000 }));
  await fillTransfer({ phone, t }, await newPayee(bank), {
    kind: 'transfer',
    amount: '15.000,01',
  });
  await expect(phone.field('Amount')).toHaveAccessibleDescription(
    /limit for one transfer is €15,000\.00/,
  );
  await expect(phone.control('Continue')).toBeDisabled();

  await phone.fill({ Amount: '15000' });
  await expect(phone.control('Continue')).toBeEnabled();
});

test('a close match takes the suggested name in one tap, and the form keeps it', async ({
  bank,
  phone,
  t,
}) => {
  const payee = await newPayee(bank, { holders: ['Cascina Verde Soc. Coop.'] });
  await phone.signIn(await bank.newCustomer());
  await fillTransfer({ phone, t }, { ...payee, name: 'Cascina Verdi' });
  await phone.tap('Continue');
  await phone.tap('Use the suggested name');
  await expect(phone.text('Review and authorise')).toBeVisible();
  await expect(phone.text(payee.name)).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Edit payee');
  await expect(phone.field('Payee')).toHaveValue(payee.name);
  await expect(phone.field('Amount')).toHaveValue('40.00');
});

test('a failed verification is tried again, and a bank out of instant reach gets a standard transfer', async ({
  bank,
  phone,
  t,
}) => {
  await phone.signIn(await bank.newCustomer());
  await fillTransfer(
    { phone, t },
    await newPayee(bank, { instantReachable: false }),
  );
  await bank.simulator.put('/faults/vop', { mode: 'down', times: 1 });
  await phone.tap('Continue');
  await expect(phone.text('Verification unavailable')).toBeVisible();
  await expect(phone.control('Use a standard transfer')).toBeDisabled();

  await phone.tap('Check again');
  await phone.tap('Use a standard transfer');
  await expect(phone.text('Expected arrival')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Edit payee');
  await expect(phone.control('Instant')).not.toBeChecked();
  await expect(phone.text(/arrives by/)).toBeVisible();
});
