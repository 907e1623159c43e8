import { createInstance } from 'i18next';
import type { Language } from '../../domain/language';
import { english } from './en';
import { italian } from './it';
import { articleFormats } from './it/articles';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof italian };
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'it',
    resources: { it: { translation: italian }, en: { translation: english } },
    initAsync: false,
    // React Native draws text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  for (const { name, write } of articleFormats)
    i18n.services.formatter?.add(name, write);
  return i18n;
}
