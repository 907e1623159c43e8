import { useNavigation } from '@react-navigation/native';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import type { PensionFund } from '../../../../domain/investments/pension';
import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';

const PensionRow = ({ fund }: { fund?: PensionFund | null }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={PiggyBank}
      title={t('investments.pension.title')}
      subtitle={
        fund
          ? t(`investments.pension.lines.${fund.line}`)
          : t('investments.pension.invitation')
      }
      trailing={fund && <Amount cents={fund.balanceCents} />}
      chevron={!fund}
      onPress={() => navigation.navigate('PensionFund')}
    />
  );
};

export default PensionRow;
