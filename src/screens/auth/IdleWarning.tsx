import { useTranslation } from 'react-i18next';
import { useReportActivity } from '../../hooks/useReportActivity';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useAppSelector } from '../../store/hooks';
import { selectIdleDeadline } from '../../store/reducers/session';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import Text from '../components/Text';

const Countdown = ({ deadline }: { deadline: number }) => {
  const { t } = useTranslation();
  const stay = useReportActivity();
  const count = useSecondsUntil(deadline);

  return (
    <Sheet
      visible
      title={t('auth.idle.title')}
      onClose={stay}
      footer={<Button label={t('auth.idle.stay')} onPress={stay} />}
    >
      <Text tone="muted">{t('auth.idle.message', { count })}</Text>
    </Sheet>
  );
};

const IdleWarning = () => {
  const deadline = useAppSelector(selectIdleDeadline);
  return deadline === null ? null : <Countdown deadline={deadline} />;
};

export default IdleWarning;
