import { lruMemoize } from '@reduxjs/toolkit';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import {
  daysBetween,
  formatInRome,
  HOUR_MS,
  romeDay,
} from '../../domain/calendar/days';
import type { Language } from '../../domain/language';
import {
  formatDecimal,
  formatMoney,
  type MoneyStyle,
} from '../../domain/money/formatMoney';

const LOCALES = { it, en: enGB };

const DAY_PATTERNS = {
  long: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  short: 'd MMM',
  dayMonth: 'd MMMM',
  numeric: 'dd/MM/yyyy',
  weekday: 'EEEE d MMMM',
  weekdayLong: 'EEEE d MMMM yyyy',
  month: 'MMMM yyyy',
  monthShort: 'MMM',
};
export type DayStyle = keyof typeof DAY_PATTERNS;

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

// Time zones are slow to consult, and Rome's day changes only on the hour.
const dayAtHour = lruMemoize((hour: number) =>
  romeDay(new Date(hour * HOUR_MS)),
);
export const today = () => dayAtHour(Math.floor(Date.now() / HOUR_MS));

const dayOf = (dayOrMoment: string) =>
  dayOrMoment.includes('T') ? romeDay(new Date(dayOrMoment)) : dayOrMoment;

export function dateFormats(language: Language, t: TFunction) {
  const nearDay = (dayOrMoment: string) => {
    const distance = daysBetween(today(), dayOf(dayOrMoment));
    const name = NEAR_DAYS[distance + 1];
    return name && t(`common.${name}`);
  };

  const day = (dayOrMoment: string, style: DayStyle = 'long') => {
    const text = format(parseISO(dayOf(dayOrMoment)), DAY_PATTERNS[style], {
      locale: LOCALES[language],
    });
    return text.charAt(0).toUpperCase() + text.slice(1);
  };

  const time = (moment: string, { seconds = false } = {}) =>
    formatInRome(new Date(moment), seconds ? 'HH:mm:ss' : 'HH:mm');

  return {
    day,
    time,
    relativeDay: (dayOrMoment: string, style: DayStyle = 'short') =>
      nearDay(dayOrMoment) ?? day(dayOrMoment, style),
    moment: (moment: string) =>
      t('common.dayAtTime', {
        day: nearDay(moment)?.toLowerCase() ?? day(moment, 'medium'),
        time: time(moment),
      }),
  };
}

export const numberFormats = (language: Language, t: TFunction) => ({
  money: (cents: number, style?: MoneyStyle) =>
    formatMoney(cents, language, style),

  /** Screen readers skip a minus sign and misread the other language's separators. */
  spokenMoney(cents: number, style?: MoneyStyle) {
    const wholeEuros = Math.floor(Math.abs(cents) / 100);
    const count = Math.abs(cents) % 100;
    const euros = t(
      wholeEuros === 1 ? 'common.spoken.oneEuro' : 'common.spoken.euros',
      { euros: wholeEuros },
    );
    const amount = count
      ? t('common.spoken.withCents', { euros, count })
      : euros;
    if (cents < 0) return t('common.spoken.minus', { amount });
    return style?.signed && cents > 0
      ? t('common.spoken.plus', { amount })
      : amount;
  },

  decimal: (decimal: string) => formatDecimal(decimal, language),

  percent(value: number, { digits = 2, signed = false } = {}) {
    const size = Math.abs(value).toFixed(digits);
    const sign = value < 0 ? '−' : signed ? '+' : '';
    return `${Number(size) ? sign : ''}${formatDecimal(size, language)}%`;
  },
});
