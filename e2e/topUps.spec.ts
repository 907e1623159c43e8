import { pdfText } from '../dev/testing/pdfText';
import {
  creditOf,
  nthNumber,
  savedTopUp,
  topUpRequest,
} from '../dev/testing/topUps';
import { listQuickRepeats } from '../domain/quickRepeat/api';
import { putOperator } from '../domain/topUps/backoffice';
import { AUTHORISE_BUTTON, authoriseByCode } from './checkout';
import { expect, test } from './fixtures';
import { enrolBiometrics } from './support/enrolBiometrics';
import { fillOwnTopUp, openTopUp } from './support/topUp';

test('acceptance 9: an executed top-up is saved to quick-repeat, and opens prefilled from Home', async ({
  bank,
  phone,
  t,
}) => {
  await phone.signIn(await bank.newCustomer({ balanceCents: 10_000 }));
  await expect(phone.text(t('quickRepeat.emptyHint'))).toBeVisible();
  await openTopUp(phone, t);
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
  await openTopUp(phone, t);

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
  await fillOwnTopUp(phone, t);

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
  t,
}) => {
  const customer = await bank.newCustomer();
  await bank.simulator.put(`/phones/${customer.phone}`, {
    answerAfterMs: 600_000,
  });
  await phone.signIn(customer);
  await fillOwnTopUp(phone, t);
  await phone.tap('Continue');
  await authoriseByCode(phone);
  await expect(phone.text('Top-up on its way')).toBeVisible();
  await expect(phone.text('Top-up pending')).toBeVisible({ timeout: 20_000 });
  await expect(phone.text('Do not repeat the payment')).toBeVisible();

  await phone.tap('Back to Home');
  await expect(phone.control('Top-up pending')).toBeVisible();
  await bank.simulator.put(`/phones/${customer.phone}`, {});
  await phone.tap('Top-up executed');
  await phone.tap('Close');
  await expect(phone.text(t('quickRepeat.title'))).toBeVisible();
  await expect(phone.control('Top-up executed')).toBeHidden();
});

test('a past top-up is repeated from its movement, and replaces a chosen item of a full list', async ({
  bank,
  phone,
  t,
}) => {
  const customer = await bank.newCustomer();
  for (let index = 0; index < 20; index++)
    await savedTopUp(customer, { phone: nthNumber(index) }, `Saved ${index}.`);
  await customer.pay(topUpRequest(customer, { phone: '3471205577' }));
  const labels = async () =>
    (await customer.call(listQuickRepeats)).items.map(({ label }) => label);
  await phone.signIn(customer);

  await phone.tap('347 120 5577');
  await phone.tap('Repeat this payment');
  await expect(phone.field('Number')).toHaveValue('347 120 5577');
  await phone.tap('Back');
  await phone.tap('Save to quick-repeat');
  await expect(phone.control('Replace')).toBeDisabled();
  await phone.tap('Saved 2.');
  await phone.tap('Replace');
  await phone.tap('Saved to quick-repeat');
  expect(await labels()).not.toContain('Saved 2.');

  await phone.tap('Edit 347 120 5577');
  await phone.fill({ Name: ' ' });
  await phone.tap('Save');
  await expect(phone.text(t('errors.required'))).toBeVisible();
  await phone.fill({ Name: 'Tablet' });
  await phone.tap('Save');
  await phone.tap('Edit Tablet');
  await phone.tap('Delete');
  await expect(phone.text('Delete “Tablet”?')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.text(/^19 of 20/)).toBeVisible();
  expect(await labels()).not.toContain('Tablet');
});
