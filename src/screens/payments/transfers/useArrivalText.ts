import { useTranslation } from 'react-i18next';
import { romeDay, type Day } from '../../../../domain/calendar/days';
import { isWorkingDay } from '../../../../domain/calendar/workingDays';
import {
  arrivalDay,
  CUT_OFF_TIME,
  departureDay,
} from '../../../../domain/transfers/schedule';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';

/** When a standard transfer leaves and arrives, and why if that is later than wanted. */
export function useArrivalText(executionDate?: Day) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const now = new Date();
  const today = romeDay(now);
  const wanted = executionDate ?? today;
  const departure = departureDay(wanted, now);

  function midSentence(day: Day) {
    const text = format.day(day, 'weekday');
    return language === 'it' ? text.toLowerCase() : text;
  }

  const journey = t(
    `transfers.arrival.${departure === today ? 'today' : 'later'}`,
    {
      departure: midSentence(departure),
      arrival: midSentence(arrivalDay(departure)),
    },
  );
  if (departure === wanted) return journey;
  const delay = isWorkingDay(wanted)
    ? t('transfers.arrival.afterCutOff', { time: CUT_OFF_TIME })
    : t('transfers.arrival.closedDay');
  return `${delay} ${journey}`;
}
