import { addDays, romeMoment, type Day } from '../calendar/days';
import { addWorkingDays, workingDayFrom } from '../calendar/workingDays';

/** In Rome. A standard transfer ordered later leaves on the next working day. */
export const CUT_OFF_TIME = '17:30';

export const departureDay = (wanted: Day, now: Date) =>
  workingDayFrom(
    now < romeMoment(wanted, CUT_OFF_TIME) ? wanted : addDays(wanted, 1),
  );

/** The last day on which another bank may receive a standard transfer. */
export const arrivalDay = (departure: Day) => addWorkingDays(departure, 1);
