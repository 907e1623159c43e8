import { newPayee } from '../dev/testing/newPayee';
import { addDays, romeDay } from '../domain/calendar/days';
import { numericDay } from '../domain/calendar/numericDay';
import { addWorkingDays, workingDayFrom } from '../domain/calendar/workingDays';
import { authoriseByCode } from './checkout';
import { expect, test } from './fixtures';
import { fillTransfer } from './support/transfer';

async function verifyAndReview(phone) {
  await phone.tap('Continue');
  await expect(phone.text('The name matches')).toBeVisible();
  await phone.tap('Continue');
}

test('silence shows pending and bars another instant transfer, until a late rejection says why', async ({
  bank,
  phone,
  t,
}) => {
  test.slow();
  const payee = await newPayee(bank, {
    answerAfterMs: 19_000,
    outcome: 'reject',
  });
  await phone.signIn(await bank.newCustomer());
  await fillTransfer({ phone, t }, payee);
  await verifyAndReview(phone);
  await authoriseByCode(phone);
  await expect(phone.text('Do not pay again')).toBeVisible({ timeout: 20_000 });

  await phone.tap(t('common.backHome'));
  await fillTransfer({ phone, t }, payee);
  await expect(phone.control('Continue')).toBeDisabled();
  await phone.tap('See the pending transfer');
  await expect(phone.text('The payee’s account is closed')).toBeVisible({
    timeout: 20_000,
  });
});

test('a transfer is scheduled for a later day', async ({ bank, phone, t }) => {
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

test('a transfer can be made by keyboard and accessible names alone', async ({
  bank,
  phone,
  page,
}) => {
  const payee = await newPayee(bank);
  await phone.signIn(await bank.newCustomer());

  async function tabTo(role, name) {
    const target = page.getByRole(role, { name, exact: true, disabled: false });
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate(element => element.matches(':focus'))) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  const press = (role, name, key = 'Enter') =>
    tabTo(role, name).then(() => page.keyboard.press(key));
  const type = (name, text) =>
    tabTo('textbox', name).then(() => page.keyboard.type(text));

  await press('tab', 'Pay');
  await press('button', 'Transfer');
  await type('Payee', 'Ilaria Montanaro');
  await type('IBAN', payee.iban);
  await type('Amount', '12,5');
  await press('switch', 'Instant', 'Space');
  await press('button', 'Continue');
  await press('checkbox', /^I understand/, 'Space');
  await press('button', 'Go on anyway');
  await type('One-time code', await phone.readCode());
  await press('button', 'Send €12.50');

  await expect(
    page.getByRole('heading', { name: 'Transfer executed' }),
  ).toBeVisible();
  expect(await payee.seen()).toMatchObject({ receivedCents: 1250 });
});
