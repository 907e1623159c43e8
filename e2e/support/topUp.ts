import type { TFunction } from 'i18next';
import type { Phone } from './Phone';

export async function openTopUp(phone: Phone, t: TFunction) {
  await phone.tap(t('payments.title'));
  await phone.tap(t('payments.hub.topUp'));
}

/** From a tab to a filled-in form: ten euros with Iliad, for the customer's own number. */
export async function fillOwnTopUp(phone: Phone, t: TFunction) {
  await openTopUp(phone, t);
  await phone.tap(t('topUps.myNumber'));
  await phone.tap('Iliad');
  await phone.tap(/^€?10(\s€)?$/);
}
