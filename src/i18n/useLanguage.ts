import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/language';

export const useLanguage = (): Language =>
  useTranslation().i18n.language === 'en' ? 'en' : 'it';
