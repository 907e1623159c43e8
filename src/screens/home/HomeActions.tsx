import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../hooks/useCustomer';
import { usePreferences } from '../../hooks/usePreferences';
import { useAppNavigation } from '../../navigation/routes';
import { radius, space } from '../../theme';
import Avatar from '../components/Avatar';
import IconButton from '../components/IconButton';
import Touchable from '../components/Touchable';

const HomeActions = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { amountsHidden, toggleAmounts } = usePreferences();
  const { fullName } = useCustomer();
  return (
    <>
      <IconButton
        icon={amountsHidden ? EyeOff : Eye}
        tone="onBand"
        label={t(amountsHidden ? 'home.showAmounts' : 'home.hideAmounts')}
        onPress={toggleAmounts}
      />
      <Touchable
        aria-label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
        style={{ marginHorizontal: space.sm, borderRadius: radius.pill }}
      >
        <Avatar name={fullName} />
      </Touchable>
    </>
  );
};

export default memo(HomeActions);
