import Gauge from 'lucide-react-native/icons/gauge';
import Headset from 'lucide-react-native/icons/headset';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../hooks/useCustomer';
import { useDevice } from '../../native/DeviceContext';
import type { ScreenProps } from '../../navigation/routes';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import Text from '../components/Text';
import AppearanceCard from './AppearanceCard';
import BiometricsRow from './BiometricsRow';
import Panel from './Panel';
import SignOutButton from './SignOutButton';

const LINK_ICONS = {
  PersonaliseAccounts: WalletCards,
  ChangePassword: KeyRound,
  EnrolledPhones: Smartphone,
  PaymentLimits: Gauge,
  Contacts: Headset,
  Branches: MapPin,
};

const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>) => {
  const { t } = useTranslation();
  const customer = useCustomer();
  const { appVersion } = useDevice();

  const linkTo = (screen: keyof typeof LINK_ICONS) => (
    <ListRow
      icon={LINK_ICONS[screen]}
      title={t(`settings.links.${screen}.title`)}
      subtitle={t(`settings.links.${screen}.detail`)}
      chevron
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          icon={UserRound}
          title={customer.fullName}
          subtitle={t('settings.profile.title')}
          chevron
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      <Panel title={t('settings.personalise')}>
        <AppearanceCard />
        <RowGroup>{linkTo('PersonaliseAccounts')}</RowGroup>
      </Panel>
      <Panel title={t('settings.security')}>
        <RowGroup>
          <BiometricsRow />
          {linkTo('ChangePassword')}
          {linkTo('EnrolledPhones')}
          {linkTo('PaymentLimits')}
        </RowGroup>
      </Panel>
      <Panel title={t('settings.help')}>
        <RowGroup>
          {linkTo('Contacts')}
          {linkTo('Branches')}
        </RowGroup>
      </Panel>
      <SignOutButton />
      <Text variant="caption" tone="muted" align="center">
        {t('settings.version', { version: appVersion })}
      </Text>
    </Screen>
  );
};

export default SettingsScreen;
