import { useTranslation } from 'react-i18next';
import MovementsArt from '../../images/MovementsArt';
import { useAppNavigation } from '../../navigation/routes';
import EmptyState from '../components/EmptyState';

const NoAccounts = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={MovementsArt}
      title={t('accounts.none.title')}
      message={t('accounts.none.message')}
      action={{
        label: t('accounts.none.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Shop' }),
      }}
    />
  );
};

export default NoAccounts;
