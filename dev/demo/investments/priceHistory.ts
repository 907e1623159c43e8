import { addDays, addMonths, type Day } from '../../../domain/calendar/days';
import { isWorkingDay } from '../../../domain/calendar/workingDays';
import { sha256 } from '../../../server/sha256';
import type { DemoInstrument } from './instruments';

export function tradingDays(today: Day) {
  const days = [];
  for (let day = addMonths(today, -36); day <= today; day = addDays(day, 1)) {
    if (isWorkingDay(day)) days.push(day);
  }
  return days;
}

/** A random walk that is the same on every run, bent to end at the stated price. */
export function priceHistory(
  { isin, instrumentType, course }: DemoInstrument,
  days: Day[],
) {
  let wandered = 0;
  const walk = days.map((day, index) => {
    wandered +=
      (sha256(`${isin} ${days.length - index}`).readInt8() / 128) *
      course.swing;
    return { day, drift: wandered };
  });
  const trend = Math.log(Number(course.to) / Number(course.from)) - wandered;
  return walk.map(({ day, drift }, index) => ({
    day,
    price: (
      Number(course.from) *
      Math.exp(drift + (trend * (index + 1)) / days.length)
    ).toFixed(instrumentType === 'fund' ? 3 : 2),
  }));
}
