import { DEMO_PROPOSALS, propose } from '../../dev/demo/proposals';
import { acceptWithCode } from '../../dev/signAsCustomer';
import { expectDrawnPdf } from '../signing';
import { tour } from './tour';

const { fresh, recent, lapsed } = DEMO_PROPOSALS;

tour('proposals', async ({ bank, phone, page, t, language, shot }) => {
  const customer = await bank.newCustomer({ language });
  const openInbox = () => phone.tap(new RegExp(`^${t('proposals.title')}`));
  await phone.signIn(customer);
  await phone.tap(t('common.tabs.Investments'));
  await openInbox();
  await shot('empty');
  await phone.tap(t('common.back'));

  await propose(bank, customer.id, lapsed);
  await acceptWithCode(customer, await propose(bank, customer.id, recent));
  await propose(bank, customer.id, fresh);
  await openInbox();
  await shot('inbox');
  await phone.tap(lapsed.title);
  await shot('expired');
  await phone.tap(t('common.back'));

  await phone.tap(fresh.title);
  await shot('new');
  await phone.tap(t('proposals.decline.action'));
  await shot('decline');
  await phone.tap(t('common.cancel'));
  await phone.tap(fresh.title);
  await expectDrawnPdf(page, 'Operazioni consigliate');
  await shot('document');
  await phone.tap(t('signatures.doneReading'));
  await phone.tap(t('proposals.accept'));
  await shot('sign');
  await phone.enterCode();
  await phone.tap(t('signatures.sign'));
  await shot('accepted');
  await phone.tap(t('signatures.states.signed'));
  await expectDrawnPdf(page, 'SHA-256');
  await shot('signed-copy');
});
