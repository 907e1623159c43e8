import { format } from 'date-fns/format';
import type { Day } from '../../domain/calendar/days';
import type { DatePickerProps } from './device';

/** The pickers draw the phone's own time zone, so a day must not pass through UTC. */
export const pickerDates = ({
  value,
  min,
  max,
}: Pick<DatePickerProps, 'value' | 'min' | 'max'>) => ({
  value: new Date(`${value}T12:00:00`),
  minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
  maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
});

export const pickedDay = (date: Date): Day => format(date, 'yyyy-MM-dd');
