import { newPayee } from '../dev/testing/newPayee';
import { addDays, romeDay } from '../domain/calendar/days';
import { numericDay } from '../domain/calendar/numericDay';
import { addWorkingDays, workingDayFrom } from '../domain/calendar/workingDays';
import { expect, test } from './fixtures';
import { authoriseByCode, fillTransfer } from './support/payments';

async function verifyAndReview(phone) {
  await phone.tap('Continue');
  await expect(phone.text('The name matches')).toBeVisible();
  await phone.tap('Continue');
}

test('silence shows pending and bars another instant transfer, until a late rejection says why', async ({
  bank,
  phone,
  page,
  t,
}) => {
  const payee = await newPayee(bank, {
    answerAfterMs: 60_000,
    outcome: 'reject',
  });
  await page.clock.install();
  await phone.signIn(await bank.newCustomer());
  await fillTransfer({ phone, t }, payee);
  await verifyAndReview(phone);
  await authoriseByCode(phone);
  await expect(phone.text('Transfer on its way')).toBeVisible();
  await expect.poll(payee.seen).toMatchObject({ transfers: 1 });
  bank.clock.advance(11_000);
  await bank.sweep();
  await page.clock.fastForward(11_000);
  await expect(phone.text('Do not pay again')).toBeVisible();

  await phone.tap(t('common.backHome'));
  await fillTransfer({ phone, t }, payee);
  await expect(phone.control('Continue')).toBeDisabled();
  await phone.tap('See the pending transfer');
  bank.clock.advance(50_000);
  await bank.sweep();
  await expect(phone.text('The payee’s account is closed')).toBeVisible();
  await phone.tap('Close');
  await expect(phone.control('Continue')).toBeEnabled();
});

test('a transfer is scheduled for a later day, which it keeps when cancelled and edited', async ({
  bank,
  phone,
  t,
}) => {
  const anna = await bank.newCustomer({ balanceCents: 1000 });
  const day = workingDayFrom(addDays(romeDay(bank.clock.now()), 30));
  await phone.signIn(anna);
  await fillTransfer({ phone, t }, await newPayee(bank));
  await expect(phone.text('The balance is too low')).toBeVisible();

  await phone.tap('Instant');
  await phone.tap('Execution date');
  await phone.pickDate(day);
  await verifyAndReview(phone);
  await expect(phone.text(numericDay(addWorkingDays(day, 1)))).toBeVisible();
  await authoriseByCode(phone);
  await expect(phone.text('Transfer scheduled')).toBeVisible();
  expect(await anna.balances()).toEqual({ available: 1000, accounting: 1000 });

  await phone.tap(t('payments.cancel.action'));
  await phone.tap(t('payments.cancel.confirm'));
  await phone.tap(t('payments.editAndRetry'));
  await verifyAndReview(phone);
  await expect(phone.text(numericDay(addWorkingDays(day, 1)))).toBeVisible();
});

test('a limit is lowered in Settings, and raised from its error with a code', async ({
  bank,
  phone,
  t,
}) => {
  await phone.signIn(await bank.newCustomer());
  await phone.tap(t('home.settings'));
  await phone.tap('Payment limits');
  await phone.fill({ 'Per transfer': '30' });
  await phone.tap('Save limits');
  await expect(phone.text('Limits updated')).toBeVisible();

  await phone.open();
  await fillTransfer({ phone, t }, await newPayee(bank));
  await expect(phone.field('Amount')).toHaveAccessibleDescription(
    /limit you set .* €30\.00/,
  );
  await phone.tap('Change your limits');
  await phone.fill({ 'Per transfer': '500' });
  await phone.tap('Save limits');
  await phone.enterCode();
  await phone.tap('Confirm the new limits');
  await expect(phone.control('Continue')).toBeEnabled();
});
