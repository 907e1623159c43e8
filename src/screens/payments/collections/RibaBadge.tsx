import { useTranslation } from 'react-i18next';
import { daysBetween, romeDay } from '../../../../domain/calendar/days';
import { NEAR_DAYS } from '../../../../domain/collections/comingUp';
import type { RibaBill } from '../../../../domain/collections/riba';
import { useFormat } from '../../../helper/useFormat';
import Badge from '../../components/Badge';

const RibaBadge = ({
  bill: { status, unconfirmed, dueDate },
}: {
  bill: RibaBill;
}) => {
  const { t } = useTranslation();
  const format = useFormat();

  if (unconfirmed)
    return <Badge label={t('collections.riba.status.unconfirmed')} />;
  if (status !== 'due') {
    return (
      <Badge
        label={t(`collections.riba.status.${status}`)}
        tone={status === 'paid' ? 'positive' : 'neutral'}
      />
    );
  }
  const daysLeft = daysBetween(romeDay(new Date()), dueDate);
  return (
    <Badge
      tone={daysLeft <= NEAR_DAYS ? 'warning' : 'info'}
      label={
        daysLeft === 0
          ? t('collections.riba.dueToday')
          : t('collections.riba.dueBy', { day: format.day(dueDate, 'short') })
      }
    />
  );
};

export default RibaBadge;
