import { DEMO_LOGINS } from '../../dev/demo/logins';
import { PIECES } from '../../dev/demo/content/pieces';
import {
  publishServiceNotice,
  withdrawServiceNotice,
} from '../../domain/content/backoffice';
import { expect } from '../fixtures';
import { tour } from './tour';

tour('impact', async ({ phone, t, language, shot }) => {
  await phone.signIn(DEMO_LOGINS.giulia);
  await phone.tap(t('common.tabs.Impact'));
  await shot('impact');
  await phone.tap(t('content.categories.renewableEnergy'));
  await shot('sector');
  await phone.tap(PIECES[0].title[language]);
  await shot('story');
  await phone.tap(t('common.back'));
  await phone.tap(t('content.categories.renewableEnergy'));
  await shot('topics');
  await phone.tap(t('content.categories.ethicalFinance'));
  await expect(phone.text(t('content.articles.emptyTitle'))).toBeVisible();
  await shot('no-stories');
});

tour('guest', async ({ phone, bank, t, shot }) => {
  const params = { id: 'maintenance' };
  await bank.backoffice.call(publishServiceNotice, {
    params,
    body: {
      tone: 'warning',
      text: {
        it: 'Domenica dalle 2 alle 4 le ricariche non saranno disponibili.',
        en: 'Top-ups will be unavailable on Sunday from 2 to 4 am.',
      },
    },
  });
  await phone.open();
  await phone.control(t('auth.welcome.explore')).waitFor();
  await shot('service-notice');
  await bank.backoffice.call(withdrawServiceNotice, { params });

  await phone.setConditions({ error: 'internalError' });
  await phone.tap(t('auth.welcome.explore'));
  await shot('guest-failed');
  await phone.setConditions({});
  await phone.tap(t('common.retry'));
  await expect(phone.text(t('content.projects'))).toBeVisible();
  await shot('guest');
  await phone.tap(t('content.contacts.invitation'));
  await shot('contacts');
  await phone.tap(t('content.branches.invitation'));
  await shot('branches');
});
