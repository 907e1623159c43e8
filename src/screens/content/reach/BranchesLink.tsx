import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';

const BranchesLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      chevron
      icon={MapPin}
      title={t('content.branches.invitation')}
      subtitle={t('content.branches.title')}
      onPress={() => navigation.navigate('Branches')}
    />
  );
};

export default BranchesLink;
