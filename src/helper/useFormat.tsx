import type { TFunction } from 'i18next';
import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/language';
import type { MoneyStyle } from '../../domain/money/formatMoney';
import { LanguageContext } from '../i18n/useLanguage';
import { AmountsHiddenContext } from '../screens/components/contexts';
import { dateFormats, numberFormats } from './formats';

const MASKS = { it: '••••\u00a0€', en: '€••••' };

function formatsFor(language: Language, t: TFunction, hidden: boolean) {
  const numbers = numberFormats(language, t);
  return {
    ...dateFormats(language, t),
    ...numbers,
    privateMoney: (cents: number, style?: MoneyStyle) =>
      hidden ? MASKS[language] : numbers.money(cents, style),
    privateSpokenMoney: (cents: number, style?: MoneyStyle) =>
      hidden ? t('common.hiddenAmount') : numbers.spokenMoney(cents, style),
  };
}

const FormatContext = createContext<ReturnType<typeof formatsFor> | null>(null);

/** Follows the language once for the whole app, which spares each amount a subscription of its own. */
export const FormatProvider = ({ children }: PropsWithChildren) => {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'en' ? 'en' : 'it';
  const hidden = useContext(AmountsHiddenContext);
  const formats = useMemo(
    () => formatsFor(language, t, hidden),
    [language, t, hidden],
  );
  return (
    <LanguageContext value={language}>
      <FormatContext value={formats}>{children}</FormatContext>
    </LanguageContext>
  );
};

export function useFormat() {
  const formats = useContext(FormatContext);
  if (!formats) throw new Error('useFormat needs a FormatProvider above it');
  return formats;
}
