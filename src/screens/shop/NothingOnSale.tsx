import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CalendarArt from '../../images/CalendarArt';
import EmptyState from '../components/EmptyState';

const NothingOnSale = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={CalendarArt}
      title={t('products.empty.title')}
      message={t('products.empty.message')}
      action={{
        label: t('products.empty.action'),
        onPress: () => navigation.navigate('Branches'),
      }}
    />
  );
};

export default NothingOnSale;
