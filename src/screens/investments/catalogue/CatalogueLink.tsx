import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';

const CatalogueLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      chevron
      icon={Compass}
      title={t('investments.catalogue.title')}
      subtitle={t('investments.catalogue.invitation')}
      onPress={() => navigation.navigate('Catalogue')}
    />
  );
};

export default CatalogueLink;
