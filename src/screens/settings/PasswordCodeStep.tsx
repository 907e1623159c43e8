import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../domain/auth/challenge';
import type { PasswordChange } from '../../../domain/settings/api';
import {
  useChallengePasswordChangeMutation,
  useChangePasswordMutation,
} from '../../store/api/settings';
import AuthorisationButtons from '../auth/authorisation/AuthorisationButtons';
import AuthorisationCard from '../auth/authorisation/AuthorisationCard';
import { useAuthorisation } from '../auth/authorisation/useAuthorisation';
import IntroCard from '../components/IntroCard';
import Screen from '../components/Screen';
import { showToast } from '../components/toast';

export interface StartedChange {
  change: PasswordChange;
  challenge: Challenge;
}

const PasswordCodeStep = ({
  change,
  challenge,
  onBack,
}: StartedChange & { onBack(): void }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestCode] = useChallengePasswordChangeMutation();
  const [changePassword] = useChangePasswordMutation();

  const authorisation = useAuthorisation({
    codeOnly: true,
    sentChallenge: challenge,
    requestChallenge: () => requestCode({ body: change }).unwrap(),
    confirm: ({ challengeId, code = '' }) =>
      changePassword({
        body: { newPassword: change.newPassword, challengeId, code },
      }).unwrap(),
    onAuthorised() {
      showToast(t('settings.password.changed'), 'success');
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('settings.links.ChangePassword.title')}
      onBack={onBack}
      footer={
        <AuthorisationButtons
          authorisation={authorisation}
          label={t('settings.links.ChangePassword.title')}
        />
      }
    >
      <IntroCard
        icon={KeyRound}
        title={t('settings.password.confirmTitle')}
        message={t('settings.password.confirmMessage')}
      />
      <AuthorisationCard authorisation={authorisation} purpose="change" />
    </Screen>
  );
};

export default PasswordCodeStep;
