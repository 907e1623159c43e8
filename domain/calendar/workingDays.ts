import { addDays, type Day } from './days';

// Italy's holidays, which include TARGET's fixed closing days. 4 October is one since 2026.
const HOLIDAYS = new Set(
  '01-01 01-06 04-25 05-01 06-02 08-15 10-04 11-01 12-08 12-25 12-26'.split(
    ' ',
  ),
);

const SUNDAY = 0;
const SATURDAY = 6;

const weekdayOf = (day: Day) => new Date(day).getUTCDay();

/** The Sunday after the paschal full moon, by Lichtenberg's form of Gauss's rule. */
function easterSunday(year: number): Day {
  const century = Math.floor(year / 100);
  const moonShift =
    15 +
    Math.floor((3 * century + 3) / 4) -
    Math.floor((8 * century + 13) / 25);
  const lunarYear = year % 19;
  const moonAge = (19 * lunarYear + moonShift) % 30;
  const correction = Math.floor((moonAge + Math.floor(lunarYear / 11)) / 29);
  const fullMoon = addDays(`${year}-03-21`, moonAge - correction);
  return addDays(fullMoon, 7 - weekdayOf(fullMoon));
}

/** Open on both the TARGET and the Italian calendar. */
export function isWorkingDay(day: Day) {
  const weekday = weekdayOf(day);
  if (
    weekday === SATURDAY ||
    weekday === SUNDAY ||
    HOLIDAYS.has(day.slice(5))
  ) {
    return false;
  }
  const easter = easterSunday(Number(day.slice(0, 4)));
  return day !== addDays(easter, -2) && day !== addDays(easter, 1);
}

/** So many working days later or, with a negative count, earlier. */
export function addWorkingDays(day: Day, count: number): Day {
  let reached = day;
  for (let left = Math.abs(count); left > 0;) {
    reached = addDays(reached, Math.sign(count));
    if (isWorkingDay(reached)) left -= 1;
  }
  return reached;
}

/** The day itself if it is a working day, or else the first one after it. */
export const workingDayFrom = (day: Day) =>
  isWorkingDay(day) ? day : addWorkingDays(day, 1);
