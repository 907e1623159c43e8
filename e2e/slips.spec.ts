import {
  pagoPaDataMatrix,
  pagoPaQr,
  postalBarcode,
  SAMPLE_NOTICES,
} from '../dev/simulator/sampleNotices';
import { receiveCode } from '../domain/accounts/receiveCode';
import { withCheckDigits } from '../domain/slips/slipCodes';
import { expect, test } from './fixtures';
import { authoriseByCode, openTile } from './support/payments';

const { water, schoolMeals, raisedFine, membership, mav, expired } =
  SAMPLE_NOTICES;

test.beforeEach(async ({ bank, phone }) => {
  await phone.signIn(await bank.newCustomer());
});

for (const format of ['QRCode', 'DataMatrix']) {
  test(`acceptance 7: a pre-marked slip’s ${format} fills in amount and payee`, async ({
    bank,
    phone,
    t,
  }) => {
    const slip = { ...water, code: withCheckDigits(`512${Date.now()}`) };
    await bank.simulator.put(`/notices/${slip.code}`, slip);
    await phone.showCamera({ format, text: postalBarcode(slip) });
    await openTile({ phone, t }, 'scan');

    await expect(phone.text('Acque dei Colli S.p.A.')).toBeVisible();
    await expect(phone.field('Amount')).toHaveValue(/68\.35/);
    await expect(phone.field('Slip code')).toHaveValue(slip.code);

    await phone.tap('Continue');
    await expect(phone.text('€1.50')).toBeVisible();
    await authoriseByCode(phone);
    await expect(phone.text('Payment executed')).toBeVisible();

    await phone.tap(t('common.backHome'));
    await openTile({ phone, t }, 'scan');
    await expect(phone.text('Notice already paid')).toBeVisible();
    await expect(phone.control('Continue')).toBeDisabled();
  });
}

test('acceptance 8: a denied camera gives the reason, Settings and manual entry', async ({
  bank,
  phone,
  t,
}) => {
  await openTile({ phone, t }, 'scan');
  await expect(phone.text(t('slips.scan.denied.message'))).toBeVisible();
  await expect(phone.control('Enter details manually')).toBeVisible();

  await phone.tap('Open Settings');
  await phone.tap('Allow the camera');
  await expect(phone.control('Torch')).toBeEnabled();

  await phone.tap('Enter details manually');
  await phone.tap('MAV slip');
  await phone.fill({ 'MAV code': `${mav.code.slice(0, -1)}9` });
  await expect(phone.text('Notice not found')).toBeVisible();
  await expect(phone.text(t('slips.looksMistyped'))).toBeVisible();
  await phone.fill({ 'MAV code': `<0${mav.code}>` });
  await expect(phone.text(mav.payee)).toBeVisible();
  await expect(phone.field('Amount')).toHaveValue(/245\.00/);

  await bank.simulator.put(`/notices/${mav.code}`, {
    ...mav,
    amountCents: 25_000,
  });
  await phone.tap('Continue');
  await expect(phone.field('Amount')).toHaveValue(/250\.00/);
  await expect(phone.text('The amount has changed')).toBeVisible();
});

test('each other code opens its own form, or says why not', async ({
  phone,
  t,
}) => {
  await phone.showCamera({ format: 'QRCode', text: 'https://example.org' });
  await openTile({ phone, t }, 'scan');
  await expect(phone.text('Code not recognised')).toBeVisible();

  await phone.showCamera({
    format: 'DataMatrix',
    text: pagoPaDataMatrix(schoolMeals),
  });
  await expect(phone.text(schoolMeals.reason)).toBeVisible();

  async function scanNext(format, text) {
    await phone.showCamera({ format, text });
    await phone.tap('Scan a code');
  }
  await scanNext('QRCode', pagoPaQr({ ...raisedFine, amountCents: 2_940 }));
  await expect(
    phone.text(
      'The notice says €29.40, but today the creditor asks for €42.00.',
    ),
  ).toBeVisible();

  await scanNext('QRCode', pagoPaQr(expired));
  await expect(phone.text('Notice expired')).toBeVisible();

  await scanNext('Code128', postalBarcode(membership, '674'));
  await expect(phone.text(membership.payee)).toBeVisible();
  await expect(phone.field('Amount')).toBeEditable();

  await scanNext(
    'QRCode',
    receiveCode({
      name: 'Orti',
      iban: 'DE89370400440532013000',
      amountCents: 3_000,
    }),
  );
  await expect(phone.field('IBAN')).toHaveValue(/^DE89/);
  await expect(phone.field('Amount')).toHaveValue(/30\.00/);
});
