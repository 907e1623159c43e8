import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MoneyStyle } from '../../domain/money/formatMoney';
import { useLanguage } from '../i18n/useLanguage';
import { AmountsHiddenContext } from '../screens/components/contexts';
import { dateFormats, numberFormats } from './formats';

const MASKS = { it: '••••\u00a0€', en: '€••••' };

export function useFormat() {
  const { t } = useTranslation();
  const language = useLanguage();
  const hidden = useContext(AmountsHiddenContext);
  return useMemo(() => {
    const numbers = numberFormats(language, t);
    return {
      ...dateFormats(language, t),
      ...numbers,
      privateMoney: (cents: number, style?: MoneyStyle) =>
        hidden ? MASKS[language] : numbers.money(cents, style),
      privateSpokenMoney: (cents: number, style?: MoneyStyle) =>
        hidden ? t('common.hiddenAmount') : numbers.spokenMoney(cents, style),
    };
  }, [language, t, hidden]);
}
