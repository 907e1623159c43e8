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

/** Time zones are slow to look up, and nearly every question is about today. */
function rememberingLast<Question, Answer>(
  lookUp: (question: Question) => Answer,
) {
  let last: { question: Question; answer: Answer } | undefined;
  return (question: Question) => {
    if (!last || last.question !== question)
      last = { question, answer: lookUp(question) };
    return last.answer;
  };
}

// Rome is a whole number of hours from UTC, so its day never turns within an hour.
const dayOfHour = rememberingLast((hour: number) =>
  formatInRome(new Date(hour * HOUR_MS), 'yyyy-MM-dd'),
);

export const romeDay = (moment: Date): Day =>
  dayOfHour(Math.floor(moment.getTime() / HOUR_MS));

const timeOnClocks = rememberingLast((shown: string) =>
  fromZonedTime(shown, BANK_TIME_ZONE).getTime(),
);

/** The moment at which Rome's clocks show `time` on `day`. */
export const romeMoment = (day: Day, time = '00:00') =>
  new Date(timeOnClocks(`${day}T${time}`));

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
