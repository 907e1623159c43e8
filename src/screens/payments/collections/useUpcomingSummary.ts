import { useTranslation } from 'react-i18next';
import type { UpcomingPayment } from '../../../../domain/collections/comingUp';
import { useFormat } from '../../../helper/useFormat';

/** Says how many payments are coming, and by when. */
export function useUpcomingSummary() {
  const { t } = useTranslation();
  const format = useFormat();

  return (payments: UpcomingPayment[]) => {
    const last = payments.at(-1);
    if (!last) return t('collections.comingUp.about');
    return t('collections.comingUp.payments', {
      count: payments.length,
      day: format.day(last.date, 'short'),
    });
  };
}
