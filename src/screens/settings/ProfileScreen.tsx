import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { formatMobileNumber } from '../../../domain/identifiers/mobileNumber';
import { useCopy } from '../../helper/useCopy';
import { useCustomer } from '../../hooks/useCustomer';
import type { ScreenProps } from '../../navigation/routes';
import Card from '../components/Card';
import FactRow from '../components/FactRow';
import IntroCard from '../components/IntroCard';
import Notice from '../components/Notice';
import Screen from '../components/Screen';

const ProfileScreen = ({ navigation }: ScreenProps<'Profile'>) => {
  const { t } = useTranslation();
  const copy = useCopy();
  const { fullName, customerCode, taxCode, phone, email } = useCustomer();

  return (
    <Screen title={t('settings.profile.title')}>
      <IntroCard
        icon={UserRound}
        title={fullName}
        message={t('settings.profile.intro')}
      />
      <Card>
        <FactRow
          label={t('auth.signIn.customerCode')}
          value={customerCode}
          onCopy={() => copy(customerCode)}
        />
        <FactRow
          label={t('settings.profile.taxCode')}
          value={taxCode}
          onCopy={() => copy(taxCode)}
        />
        <FactRow
          label={t('settings.profile.phone')}
          value={formatMobileNumber(phone)}
        />
        <FactRow label={t('settings.profile.email')} value={email} />
      </Card>
      <Notice
        title={t('settings.profile.changeTitle')}
        message={t('settings.profile.changeMessage')}
        onPress={() => navigation.navigate('Contacts')}
      />
    </Screen>
  );
};

export default ProfileScreen;
