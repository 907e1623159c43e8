import { pdfText } from '../dev/testing/pdfText';
import { addDays, romeDay } from '../domain/calendar/days';
import { expect, test } from './fixtures';
import { authoriseByCode, fillRow, openTile } from './support/payments';

test.beforeEach(async ({ bank, phone }) => {
  await phone.signIn(await bank.newCustomer());
});

test('an F24 is filled in, scheduled, and cancelled from Coming up', async ({
  bank,
  phone,
  t,
}) => {
  const tools = { phone, t };
  await openTile(tools, 'f24');
  await expect(phone.field('Taxpayer code')).toHaveValue('XXYZZW80A01H501A');
  await expect(phone.control('Continue')).toBeDisabled();

  await phone.tap('Add a row: IMU');
  await phone.tap('Search the common codes');
  await fillRow(tools, { search: 'other build' });
  await phone.tap('IMU, other buildings');
  await fillRow(tools, {
    municipality: '35100',
    year: '2026',
    debit: '310,50',
  });
  await expect(phone.text(t('errors.f24Municipality'))).toBeVisible();
  await fillRow(tools, { municipality: 'g224' });
  await phone.tap('Save row');
  await expect(phone.text('Section total €310.50')).toBeVisible();

  await phone.tap('Add a row: Erario');
  await fillRow(tools, { code: '4001', year: '2026', credit: '20' });
  await phone.tap('Save row');
  await expect(phone.text(t('errors.f24OffsetNotAllowed'))).toBeVisible();
  await expect(phone.control('Continue')).toBeDisabled();
  await phone.tap('4001');
  await phone.tap('Remove row');
  await phone.tap('Remove');

  await phone.tap('3918');
  await fillRow(tools, { debit: '300' });
  await phone.tap('Save row');
  await phone.tap('Payment date');
  await phone.pickDate(addDays(romeDay(bank.clock.now()), 5));
  await phone.tap('Continue');
  await authoriseByCode(phone);
  await expect(phone.text('Payment scheduled')).toBeVisible();

  await phone.tap(t('common.backHome'));
  await phone.tap('Coming up');
  await phone.tap(/Agenzia delle Entrate.*Leaves €700\.00/);
  await phone.tap(t('payments.cancel.action'));
  await phone.tap(t('payments.cancel.confirm'));
  await expect(phone.text('Payment cancelled')).toBeVisible();
  await phone.tap('Close');
  await expect(phone.text('Nothing coming up')).toBeVisible();
});

test('vehicle tax is looked up and paid, with a receipt', async ({
  phone,
  t,
}) => {
  await openTile({ phone, t }, 'vehicleTax');
  for (const [plate, answer] of [
    ['HZ000ZZ', 'Plate not found'],
    ['fn-203-lc', 'Nothing to pay'],
    ['ew 915 hb', t('taxes.vehicle.late')],
  ]) {
    await phone.fill({ Plate: plate });
    await phone.tap('Find the amount due');
    await expect(phone.text(answer)).toBeVisible();
  }
  await phone.tap('Confirm the amount');
  await authoriseByCode(phone);
  await expect(phone.text('€307.95 to Regione Veneto')).toBeVisible();

  const receipt = await phone.sharedFile(() =>
    phone.tap(t('payments.shareReceipt')),
  );
  expect(await pdfText(receipt.content)).toContain('EW 915 HB');
});
