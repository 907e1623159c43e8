import { useTranslation } from 'react-i18next';
import { CATEGORY_NAMES } from '../../../../domain/accounts/categories';
import { wholeMonth } from '../../../../domain/accounts/months';
import type { MovementFilter } from '../../../../domain/accounts/movementFilter';
import { romeDay } from '../../../../domain/calendar/days';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { presetOf } from './periodPresets';

/** Each part of a filter in a few words, or undefined if it is not set. */
export function useFilterLabels(filter: MovementFilter) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();

  function period() {
    const preset = presetOf(filter, romeDay(new Date()));
    if (preset) return t(`accounts.filters.presets.${preset}`);
    const month = filter.from && wholeMonth(filter.from);
    if (month && month.from === filter.from && month.to === filter.to) {
      return format.day(month.from, 'month');
    }
    const [from, to] = [filter.from, filter.to].map(
      day => day && format.day(day, 'medium'),
    );
    if (from && to) return `${from} – ${to}`;
    if (from) return t('accounts.filters.since', { from });
    return to && t('accounts.filters.until', { to });
  }

  function amount() {
    const [from, to] = [filter.minCents, filter.maxCents].map(cents =>
      cents === undefined ? undefined : format.money(cents, { compact: true }),
    );
    if (from && to) return `${from} – ${to}`;
    if (from) return t('accounts.filters.atLeast', { from });
    return to && t('accounts.filters.atMost', { to });
  }

  const type = [
    filter.status && t(`accounts.${filter.status}`),
    filter.direction && t(`accounts.directions.${filter.direction}`),
    filter.category && CATEGORY_NAMES[filter.category][language],
  ].filter(Boolean);

  return {
    period: period(),
    amount: amount(),
    type: type.join(' · ') || undefined,
  };
}
