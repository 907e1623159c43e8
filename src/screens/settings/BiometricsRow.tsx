import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBiometrics } from '../../hooks/useBiometrics';
import SwitchRow from '../components/SwitchRow';
import { useRemovePhone } from './useRemovePhone';

const BiometricsRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sensor, deviceId, icon } = useBiometrics();
  const { removePhone, removing } = useRemovePhone();

  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.biometrics.name.${sensor ?? 'generic'}`)}
      subtitle={t(
        sensor === null
          ? 'settings.biometrics.noSensor'
          : 'settings.biometrics.detail',
      )}
      value={!!deviceId}
      onChange={() =>
        deviceId
          ? removePhone(deviceId, t('settings.biometrics.turnedOff'))
          : navigation.navigate('EnrolBiometrics')
      }
      disabled={removing || (!sensor && !deviceId)}
      needsNetwork
    />
  );
};

export default BiometricsRow;
