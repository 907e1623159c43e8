import { formatInRome, type Day } from '../../domain/calendar/days';

export const pdfDay = (day: Day) => day.split('-').reverse().join('/');

export const pdfMoment = (moment: string | Date) =>
  formatInRome(new Date(moment), 'dd/MM/yyyy HH:mm:ss');
