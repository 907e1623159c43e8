import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';
import Notice from '../components/Notice';
import { useNewProposals } from './useNewProposalCount';

const NewProposalBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first, ...others] = useNewProposals();
  if (!first) return null;

  return (
    <Notice
      icon={FilePenLine}
      message={t('proposals.banner', { count: others.length + 1 })}
      onPress={() =>
        others.length
          ? navigation.navigate('Proposals')
          : navigation.navigate('Proposal', { id: first.id })
      }
    />
  );
};

export default NewProposalBanner;
