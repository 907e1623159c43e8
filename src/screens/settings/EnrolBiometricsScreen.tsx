import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PHONE_NAME_MAX_LENGTH } from '../../../domain/settings/api';
import { useBiometrics } from '../../hooks/useBiometrics';
import { useCustomer } from '../../hooks/useCustomer';
import { useDevice } from '../../native/DeviceContext';
import type { ScreenProps } from '../../navigation/routes';
import {
  useChallengeEnrolmentMutation,
  useEnrolPhoneMutation,
} from '../../store/api/settings';
import { useAppDispatch } from '../../store/hooks';
import { enrolled, enrolmentEnded } from '../../store/reducers/enrolment';
import AuthorisationButtons from '../auth/authorisation/AuthorisationButtons';
import AuthorisationCard from '../auth/authorisation/AuthorisationCard';
import { useAuthorisation } from '../auth/authorisation/useAuthorisation';
import IntroCard from '../components/IntroCard';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import { showToast } from '../components/toast';

const EnrolBiometricsScreen = ({
  navigation,
}: ScreenProps<'EnrolBiometrics'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const customer = useCustomer();
  const { sensor, icon } = useBiometrics();
  const [requestCode] = useChallengeEnrolmentMutation();
  const [enrol] = useEnrolPhoneMutation();
  const publicKey = useRef('');
  const kind = sensor ?? 'generic';

  async function thisPhone() {
    if (!publicKey.current) {
      // The phone has one key: a new one ends whoever's enrolment came before.
      dispatch(enrolmentEnded());
      publicKey.current = await device.biometrics.createKey();
    }
    const name = device.name.slice(0, PHONE_NAME_MAX_LENGTH);
    return { name, publicKey: publicKey.current };
  }

  const authorisation = useAuthorisation({
    codeOnly: true,
    sendOnOpen: false,
    requestChallenge: async () =>
      requestCode({ body: await thisPhone() }).unwrap(),
    confirm: async ({ challengeId, code = '' }) =>
      enrol({ body: { ...(await thisPhone()), challengeId, code } }).unwrap(),
    onAuthorised({ id }) {
      dispatch(enrolled({ customerId: customer.id, deviceId: id }));
      showToast(t('settings.biometrics.turnedOn'), 'success');
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t(`settings.biometrics.name.${kind}`)}
      footer={
        <AuthorisationButtons
          authorisation={authorisation}
          label={t(
            authorisation.sent
              ? 'settings.biometrics.turnOn'
              : 'settings.biometrics.sendCode',
          )}
        />
      }
    >
      <IntroCard
        icon={icon}
        title={t(`settings.biometrics.pitch.${kind}`)}
        message={t('settings.biometrics.benefits')}
      />
      <AuthorisationCard authorisation={authorisation} purpose="change" />
      <Notice tone="warning" message={t('settings.biometrics.sharedPhone')} />
    </Screen>
  );
};

export default EnrolBiometricsScreen;
