import { newPayee } from '../dev/testing/newPayee';
import { creditOf } from '../dev/testing/topUps';
import { expect, test } from './fixtures';

/** Reaches everything with Tab, and knows it only by role and name. */
function keyboardOf(page) {
  async function tabTo(role, name) {
    const target = page.getByRole(role, { name, exact: true, disabled: false });
    const element = await target.elementHandle();
    for (let presses = 0; presses < 60; presses++) {
      if (await element.evaluate(self => self.matches(':focus'))) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  return {
    press: (role, name, key = 'Enter') =>
      tabTo(role, name).then(() => page.keyboard.press(key)),
    type: (name, text) =>
      tabTo('textbox', name).then(() => page.keyboard.type(text)),
    arriveAt: name => expect(page.getByRole('heading', { name })).toBeFocused(),
  };
}

test('signing in and a top-up need only a keyboard and accessible names', async ({
  bank,
  phone,
  page,
  t,
}) => {
  const { press, type, arriveAt } = keyboardOf(page);
  const anna = await bank.newCustomer({ language: 'en' });
  const lastCode = async () => (await anna.lastSms()).code;
  let used = await lastCode();
  async function typeCode() {
    await expect.poll(lastCode).not.toBe(used);
    used = await lastCode();
    await type('One-time code', used);
  }

  await phone.open();
  await type(t('auth.signIn.customerCode'), anna.customerCode);
  await type(t('auth.signIn.password'), anna.password);
  await press('button', 'Continue');
  await typeCode();
  await press('button', t('auth.signIn.submit'));

  await press('button', 'Top up');
  await arriveAt('Phone top-up');
  await type('Number', '3331204477');
  await press('radio', 'Others…', 'Space');
  await press('radio', 'Kena Mobile', 'Space');
  await press('radio', '€20', 'Space');
  await press('button', 'Continue');
  await arriveAt('Review and authorise');
  await typeCode();
  await press('button', 'Pay €20.00');
  await arriveAt('Top-up executed');
  await expect(page.getByRole('status')).toContainText(
    '€20.00 to 333 120 4477',
  );
  expect(await creditOf(bank.simulator, '+393331204477')).toBe(2000);
});

test('a transfer needs only a keyboard and accessible names', async ({
  bank,
  phone,
  page,
}) => {
  const { press, type, arriveAt } = keyboardOf(page);
  const payee = await newPayee(bank);
  await phone.signIn(await bank.newCustomer());

  await press('tab', 'Pay');
  await press('button', 'Transfer');
  await arriveAt('New transfer');
  await type('Payee', 'Ilaria Montanaro');
  await type('IBAN', payee.iban);
  await type('Amount', '12,5');
  await press('switch', 'Instant', 'Space');
  await press('button', 'Continue');
  await arriveAt('Payee verification');
  await press('checkbox', /^I understand/, 'Space');
  await press('button', 'Proceed anyway');
  await type('One-time code', await phone.readCode());
  await press('button', 'Send €12.50');
  await arriveAt('Transfer executed');
  expect(await payee.seen()).toMatchObject({ receivedCents: 1250 });
});
