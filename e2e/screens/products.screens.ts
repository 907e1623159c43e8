import { DEMO_LOGINS } from '../../dev/demo/logins';
import { DEMO_OFFERS, publishOffers } from '../../dev/demo/offers';
import { applyAndSign, openDocuments } from '../../dev/signAsCustomer';
import { wrongProof } from '../../dev/testing/wrongProof';
import { listApplications, saveApplication } from '../../domain/products/api';
import {
  decideApplication,
  publishOffer,
} from '../../domain/products/backoffice';
import { PRODUCT_RULES, PRODUCTS } from '../../domain/products/products';
import { expect } from '../fixtures';
import { expectDrawnPdf } from '../signing';
import { tour } from './tour';

tour('shop', async ({ phone, t, shot }) => {
  await phone.signIn(DEMO_LOGINS.giulia);
  await phone.tap(t('products.title'));
  await shot('shop');
  for (const product of PRODUCTS) {
    await phone.tap(t(`products.${product}.tagline`));
    await shot(product);
    await phone.tap(t(`products.${product}.start`));
    await shot(`${product}-form`);
    await phone.tap(t('common.back'));
    await phone.tap(t('common.back'));
  }
  await phone.tap(t('products.applications.title'));
  await phone.tap(t('products.statuses.approved'));
  await shot('deposit-approved');
});

tour('loan application', async ({ bank, phone, page, t, language, shot }) => {
  const customer = await bank.newCustomer({ language });
  const decide = ({ id }, body) =>
    bank.backoffice.call(decideApplication, { params: { id }, body });
  await phone.signIn(customer);
  await phone.tap(t('products.title'));
  await phone.tap(t('products.applications.title'));
  await shot('applications-empty');
  await phone.tap(t('products.applications.empty.action'));

  await phone.tap(PRODUCT_RULES.personalLoan.name[language]);
  await phone.tap(t('products.personalLoan.start'));
  await phone.tap(t('products.loan.schedule'));
  await shot('schedule');
  await phone.tap(t('common.close'));
  await phone.fill({ [t('common.amount')]: '50000' });
  await phone.tap(t('common.continue'));
  await shot('form-errors');
  await phone.fill({
    [t('common.amount')]: '10000',
    [t('products.form.income')]: '1840',
  });
  await phone.tap(t('products.form.employment'));
  await phone.tap(/indeterminato|Permanent/);
  await phone.tap(t('common.continue'));
  await shot('draft');

  await phone.tap(/europe/i);
  await expectDrawnPdf(page, 'TAEG');
  await shot('document');
  await phone.tap(t('signatures.nextDocument'));
  await phone.tap(t('signatures.nextDocument'));
  await phone.tap(t('signatures.doneReading'));
  await shot('awaiting-signature');
  await phone.tap(t('products.application.sign'));
  await phone.enterCode();
  await shot('sign');
  await phone.tap(t('signatures.sign'));
  await shot('sent');

  await decide((await customer.call(listApplications)).items[0], {
    decision: 'approved',
  });
  const deposit = {
    accountId: customer.accountId,
    amountCents: 200_000,
    months: 6,
  };
  await decide(await applyAndSign(customer, 'timeDeposit', deposit), {
    decision: 'rejected',
    note: 'Il tuo documento di identità è scaduto: aggiornalo in filiale.',
  });
  await applyAndSign(customer, 'timeDeposit', deposit);
  await phone.tap(t('products.sent.action'));
  await shot('applications');
  for (const status of ['approved', 'rejected', 'underReview'] as const) {
    await phone.tap(t(`products.statuses.${status}`));
    await shot(status);
    await phone.tap(t('common.back'));
  }
});

tour('interrupted signing', async ({ bank, phone, t, language, shot }) => {
  const customer = await bank.newCustomer({ language });
  const params = {
    accountId: customer.accountId,
    amountCents: 80_000,
    months: 12,
  };
  await openDocuments(
    customer,
    await customer.call(saveApplication, {
      body: { product: 'timeDeposit', params },
    }),
  );
  await phone.signIn(customer);
  await phone.tap(t('products.title'));
  await phone.tap(t('products.timeDeposit.tagline'));
  await phone.tap(t('products.resume'));
  await phone.tap(t('products.application.sign'));
  await phone.settle();
  const { code } = wrongProof(await customer.lastSms());
  for (let tries = 0; tries < 3; tries++) {
    await phone.enterCode(code);
    await phone.tap(t('signatures.sign'));
    await phone.settle();
  }
  await expect(phone.text(t('signatures.cancelled'))).toBeVisible();
  await shot('sign-cancelled');
  await phone.tap(t('signatures.backToDocuments'));
  await expect(phone.control(t('products.application.sign'))).toBeDisabled();
  await phone.tap(t('common.back'));

  await bank.backoffice.call(publishOffer('timeDeposit'), {
    body: { ...DEMO_OFFERS.timeDeposit, minCents: 60_000 },
  });
  await phone.tap(t('products.resume'));
  await shot('offer-changed');
  await phone.tap(t('products.application.seeNewTerms'));
  await expect(phone.field(t('common.amount'))).toHaveValue(/^800/);
  await phone.tap(t('common.continue'));
  await expect(
    phone.text(t('signatures.stillToOpen', { count: 2 })),
  ).toBeVisible();
  await publishOffers(bank.backoffice);

  await phone.tap(t('products.discard.action'));
  await shot('discard');
  await phone.tap(t('common.delete'));
  await expect(phone.text(t('products.discard.done'))).toBeVisible();
  expect((await customer.call(listApplications)).items).toEqual([]);
});
