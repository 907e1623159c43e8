import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../hooks/useCustomer';
import Text from '../components/Text';

function partOfDay(hour: number) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

const Greeting = () => {
  const { t } = useTranslation();
  const [name] = useCustomer().fullName.split(' ');
  return (
    <Text tone="onBand">
      {t(`home.greeting.${partOfDay(new Date().getHours())}`, { name })}
    </Text>
  );
};

export default memo(Greeting);
