import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** A calendar day in Rome, as "2027-01-31". Such texts sort as dates do. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const BANK_TIME_ZONE = 'Europe/Rome';

/** Writes a moment as Rome's clocks show it, with a numeric date-fns pattern. */
export const formatInRome = (moment: Date, pattern: string) =>
  formatInTimeZone(moment, BANK_TIME_ZONE, pattern);

export const romeDay = (moment: Date): Day =>
  formatInRome(moment, 'yyyy-MM-dd');

/** The moment at which Rome's clocks show `time` on `day`. */
export const romeMoment = (day: Day, time = '00:00') =>
  fromZonedTime(`${day}T${time}`, BANK_TIME_ZONE);

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The same day of a later month, or that month's last if it is shorter. */
export function addMonths(day: Day, months: number): Day {
  const start = new Date(day);
  const end = new Date(
    Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months + 1, 0),
  );
  end.setUTCDate(Math.min(start.getUTCDate(), end.getUTCDate()));
  return end.toISOString().slice(0, 10);
}

export const isDay = (text: string) =>
  /^(?:19|2\d)\d\d-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  addDays(text, 0) === text;
