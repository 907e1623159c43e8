import { formatInRome } from '../../domain/calendar/days';

export const pdfMoment = (moment: string | Date) =>
  formatInRome(new Date(moment), 'dd/MM/yyyy HH:mm:ss');
