import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Phone } from './Phone';

/** From Home and back to it, on a phone that started with a face sensor. */
export async function enrolBiometrics(phone: Phone, t: TFunction) {
  await phone.tap(t('home.settings'));
  await phone.tap(t('settings.biometrics.name.face'));
  await phone.tap(t('settings.biometrics.sendCode'));
  await phone.enterCode();
  await phone.tap(t('settings.biometrics.turnOn'));
  await expect(phone.control(t('settings.biometrics.name.face'))).toBeChecked();
  await phone.tap(t('common.back'));
}
