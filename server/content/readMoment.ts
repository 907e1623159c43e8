import { isDay } from '../../domain/calendar/days';
import { Problem } from '../http/Problem';

/** A moment can be well formed and still not exist, as 30 February does not. */
export function readMoment(field: string, text: string | undefined) {
  if (text === undefined) return undefined;
  const moment = new Date(text);
  if (!isDay(text.slice(0, 10)) || Number.isNaN(moment.getTime()))
    throw Problem.at(field, 'dateInvalid');
  return moment;
}
