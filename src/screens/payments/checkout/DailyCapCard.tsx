import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../helper/useFormat';
import { useGetLimitsQuery } from '../../../store/api/payments';
import { space } from '../../../theme';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';

const DailyCapCard = ({ children }: { children?: ReactNode }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: limits, error } = useGetLimitsQuery();

  return (
    <Card gap={space.sm}>
      <Text variant="caption" tone="muted">
        {t('payments.list.today')}
      </Text>
      {limits ? (
        <>
          <Amount cents={limits.spentTodayCents} variant="figure" />
          <ProgressBar
            fraction={limits.spentTodayCents / limits.dailyCapCents}
          />
          <Text variant="caption" tone="muted">
            {t('payments.remainingToday', {
              amount: format.privateMoney(limits.remainingTodayCents),
            })}
          </Text>
        </>
      ) : error ? (
        <Text variant="small">{t('payments.list.todayUnknown')}</Text>
      ) : (
        <Skeleton height={68} />
      )}
      {children}
    </Card>
  );
};

export default DailyCapCard;
