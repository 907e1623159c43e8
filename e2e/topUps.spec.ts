import { pdfText } from '../dev/testing/pdfText';
import { creditOf, savedTopUp, topUpRequest } from '../dev/testing/topUps';
import { createOperation } from '../domain/payments/api';
import { putOperator } from '../domain/topUps/backoffice';
import { expect, test } from './fixtures';
import { enrolBiometrics } from './support/enrolBiometrics';
import {
  AUTHORISE_BUTTON,
  authoriseByCode,
  fillOwnTopUp,
  openTile,
} from './support/payments';

test('acceptance 9: an executed top-up is saved to quick-repeat, and opens prefilled from Home', async ({
  bank,
  phone,
  t,
}) => {
  await phone.signIn(await bank.newCustomer({ balanceCents: 10_000 }));
  await expect(phone.text(t('quickRepeat.emptyHint'))).toBeVisible();
  await openTile({ phone, t }, 'topUp');
  await phone.fill({ Number: '\u202a+39 333\u00a0120 4455\u202c' });
  await phone.tap('WindTre');
  await phone.tap('€20');
  await phone.tap('Continue');
  await authoriseByCode(phone);
  await expect(phone.text('Top-up executed')).toBeVisible();
  await expect(phone.text('€80.00')).toBeVisible();

  const receipt = await phone.sharedFile(() => phone.tap('Share receipt'));
  expect(await pdfText(receipt.content)).toMatch(/Operator’s ref\. WIN\d+/);

  await phone.tap('Save to quick-repeat');
  await expect(phone.control('Saved to quick-repeat')).toBeVisible();
  await phone.tap('Back to Home');
  await phone.tap(/^333 120 4455 20 euros$/);
  await expect(phone.field('Number')).toHaveValue('333 120 4455');
  await expect(phone.control('WindTre')).toBeChecked();
  await expect(phone.control('€20')).toBeChecked();
});

test('a saved top-up goes from Home to executed in three taps and the biometric prompt', async ({
  bank,
  phone,
  page,
  t,
}) => {
  const customer = await bank.newCustomer({ language: 'en' });
  await savedTopUp(customer, { phone: '+393331204466' }, 'Luca');
  await phone.setSwitches({ sensor: 'face' });
  await phone.signIn(customer);
  await enrolBiometrics(phone, t);
  const challenge = page.waitForResponse('**/operations/*/challenge');

  await phone.tap('Luca');
  await phone.tap('Continue');
  await expect(phone.text(t('payments.review.duplicateTitle'))).toBeVisible();
  await phone.tap(AUTHORISE_BUTTON);
  await phone.answerBiometrics();

  await expect(phone.text('Top-up executed')).toBeVisible();
  expect((await (await challenge).json()).textToSign).toMatch(
    /10\.00 EUR.*333 120 4466/,
  );
  expect(await creditOf(bank.simulator, '+393331204466')).toBe(2000);
});

test('the form explains what it cannot take, and recalls and names recent numbers', async ({
  bank,
  phone,
  t,
}) => {
  const customer = await bank.newCustomer({ balanceCents: 3000 });
  await customer.pay(
    topUpRequest(customer, {
      phone: '3471205566',
      operator: 'kena',
      amountCents: 500,
    }),
  );
  await bank.backoffice.call(putOperator, {
    params: { id: 'spusu' },
    body: { name: 'Spusu', inService: false },
  });
  await phone.signIn(customer);
  await openTile({ phone, t }, 'topUp');

  await phone.fill({ Number: '049 8771111' });
  await phone.tap('€50');
  await expect(phone.text(t('errors.phoneLandline'))).toBeVisible();
  await expect(phone.text(/you can spend €25\.00/)).toBeVisible();
  await phone.fill({ Number: '+33 6 12 34 56 78' });
  await expect(phone.text(t('errors.phoneForeign'))).toBeVisible();

  await phone.tap('347 120 5566');
  await expect(phone.control('Kena Mobile')).toBeChecked();
  await expect(phone.control(/^€5$/)).toBeChecked();
  await expect(phone.control('Continue')).toBeEnabled();
  await phone.tap(t('topUps.giveName'));
  await phone.fill({ Name: 'Nonna' });
  await phone.tap('Save');
  await expect(phone.control('Nonna')).toBeVisible();

  await phone.tap('My number');
  await phone.tap('Others…');
  await phone.tap('Spusu');
  await expect(phone.text(t('errors.operatorOutOfService'))).toBeVisible();
  await expect(phone.control('Continue')).toBeDisabled();
});

test('a refused top-up says why, costs nothing, and its form is one tap away', async ({
  bank,
  phone,
  t,
}) => {
  const customer = await bank.newCustomer({ balanceCents: 10_000 });
  await phone.signIn(customer);
  await fillOwnTopUp({ phone, t });

  for (const [line, reason] of [
    [{ unknown: true }, /does not know this number/],
    [{ operator: 'tim' }, /with another operator/],
  ]) {
    await bank.simulator.put(`/phones/${customer.phone}`, line);
    await phone.tap('Continue');
    await authoriseByCode(phone);
    await expect(phone.text('Top-up not executed')).toBeVisible();
    await expect(phone.text(reason)).toBeVisible();
    await expect(phone.text('€100.00')).toBeVisible();
    await phone.tap('Edit and try again');
    await expect(phone.control('Iliad')).toBeChecked();
  }
  await phone.tap('TIM');
  await phone.tap('Continue');
  await authoriseByCode(phone);
  await expect(phone.text('Top-up executed')).toBeVisible();
  expect(await customer.balances()).toEqual({
    available: 9000,
    accounting: 9000,
  });
});

test('with a silent operator it is pending after ten seconds, and Home follows it to its end', async ({
  bank,
  phone,
  page,
  t,
}) => {
  const customer = await bank.newCustomer();
  await bank.simulator.put(`/phones/${customer.phone}`, {
    answerAfterMs: 600_000,
  });
  await page.clock.install();
  await phone.signIn(customer);
  await fillOwnTopUp({ phone, t });
  await phone.tap('Continue');
  await authoriseByCode(phone);
  await expect(phone.text('Top-up on its way')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(phone.text('Top-up pending')).toBeVisible();
  await expect(phone.text('Do not repeat the payment')).toBeVisible();

  await phone.tap('Back to Home');
  await expect(phone.control('Top-up pending')).toBeVisible();
  await bank.simulator.put(`/phones/${customer.phone}`, {});
  await phone.tap('Top-up executed');
  await phone.tap('Close');
  await expect(phone.text(t('quickRepeat.title'))).toBeVisible();
  await expect(phone.control('Top-up executed')).toBeHidden();
});

test('a pending top-up moves to the past payments while their list is open', async ({
  bank,
  phone,
  t,
}) => {
  const customer = await bank.newCustomer();
  const line = `/phones/${customer.phone}`;
  await bank.simulator.put(line, { answerAfterMs: 600_000 });
  await customer.authorise(
    await customer.call(createOperation, { body: topUpRequest(customer) }),
  );
  await phone.signIn(customer);
  await phone.tap('Pay');
  await phone.tap(t('payments.list.title'));
  await expect(phone.control('Pending ·')).toBeVisible();

  await bank.simulator.put(line, {});
  await expect(phone.text(/^Past$/)).toBeVisible();
  await expect(phone.text(/^Pending$/)).toBeHidden();
});
