import { DEMO_LOGINS } from '../../dev/demo/logins';
import { pagoPaQr, SAMPLE_NOTICES } from '../../dev/simulator/sampleNotices';
import { openTile } from '../support/payments';
import { tour } from './tour';

const { raisedFine, expired, mav } = SAMPLE_NOTICES;
const qrOf = notice => ({ format: 'QRCode', text: pagoPaQr(notice) });

tour('scanner', async tools => {
  const { phone, t, shot } = tools;
  await phone.signIn(DEMO_LOGINS.giulia);
  await openTile(tools, 'scan');
  await shot('scan-denied');
  await phone.tap(t('slips.scan.byHand'));
  await shot('scan-by-hand');
  await phone.tap(t('slips.papers.premarked.title'));
  await shot('premarked');

  await phone.showCamera({ format: 'QRCode', text: 'https://example.org' });
  await phone.setSwitches({ camera: 'broken' });
  await phone.tap(t('slips.scan.title'));
  await phone.text(t('slips.scan.broken.title')).waitFor();
  await shot('scan-broken');
  await phone.setSwitches({ camera: 'webcam' });
  await phone.tap(t('common.retry'));
  await phone.text(t('slips.scan.unrecognised.title')).waitFor();
  await shot('scan');
  await phone.showCamera(qrOf(raisedFine), qrOf(expired));
  await phone.text(t('slips.scan.several.title')).waitFor();
  await shot('scan-several');
  await phone.showCamera(qrOf({ ...raisedFine, amountCents: 2_940 }));
  await phone.text(raisedFine.payee).waitFor();
  await shot('notice-changed');
  await phone.fill({ [t('slips.papers.cbill.code')]: expired.code });
  await phone.text(expired.reason).waitFor();
  await shot('notice-expired');
});

tour('slip forms', async tools => {
  const { phone, bank, t, shot } = tools;
  await phone.signIn(await bank.newCustomer());
  await openTile(tools, 'cbill');
  await phone.tap(t('common.continue'));
  await shot('cbill-errors');
  await phone.tap('MAV');
  await phone.fill({ [t('slips.papers.mav.code')]: mav.code });
  await phone.text(mav.payee).waitFor();
  await shot('mav');
  await phone.tap(t('common.back'));

  const amountAndReason = {
    [t('common.amount')]: '35',
    [t('slips.reason')]: 'Quota annuale',
  };
  await phone.tap(t('payments.hub.postalSlip'));
  await phone.fill({
    [t('slips.postalAccount')]: '73902216',
    [t('slips.holder')]: 'Amici del Parco',
    ...amountAndReason,
  });
  await shot('blank');
  await phone.tap(t('common.continue'));
  await phone.enterCode();
  await shot('blank-review');

  await phone.tap(t('common.back'));
  await phone.tap(t('common.back'));
  await phone.tap(t('payments.hub.arrowSlip'));
  await phone.fill({
    [t('slips.creditor')]: 'Coro Alpino',
    IBAN: 'IT60X0542811101000000123456',
    ...amountAndReason,
    [t('slips.paymentCode')]: '000000000202700041826',
    [t('slips.amountCin')]: 'K',
    [t('slips.middleCin')]: '4',
    [t('slips.overallCin')]: 'B',
  });
  await shot('arrow');
  await phone.tap(t('common.continue'));
  await phone.enterCode();
  await shot('arrow-review');
});
