import { startOfMonth, wholeMonth } from '../../../../domain/accounts/months';
import { addDays, addMonths, type Day } from '../../../../domain/calendar/days';

export function periodPresets(today: Day) {
  const year = Number(today.slice(0, 4));
  return [
    { name: 'thisMonth', ...wholeMonth(today) },
    { name: 'lastMonth', ...wholeMonth(addDays(startOfMonth(today), -1)) },
    { name: 'last30Days', from: addDays(today, -29), to: undefined },
    { name: 'last3Months', from: addMonths(today, -3), to: undefined },
    { name: 'thisYear', from: `${year}-01-01`, to: `${year}-12-31` },
    { name: 'lastYear', from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  ] as const;
}

export const presetOf = ({ from, to }: { from?: Day; to?: Day }, today: Day) =>
  periodPresets(today).find(preset => preset.from === from && preset.to === to)
    ?.name;
