import MessageSquareLock from 'lucide-react-native/icons/message-square-lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import {
  useResendSignInCodeMutation,
  useVerifySignInMutation,
} from '../../store/api/auth';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsentLanguage } from '../../store/reducers/preferences';
import { completeSignIn } from '../../store/session';
import Button from '../components/Button';
import IntroCard from '../components/IntroCard';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import AuthorisationButtons from './authorisation/AuthorisationButtons';
import AuthorisationCard from './authorisation/AuthorisationCard';
import { isLockOut } from './authorisation/progress';
import { useAuthorisation } from './authorisation/useAuthorisation';

const SignInCodeScreen = ({ route, navigation }: ScreenProps<'SignInCode'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectUnsentLanguage);
  const [resend] = useResendSignInCodeMutation();
  const [verify] = useVerifySignInMutation();
  const latest = useRef(route.params.challenge);

  const authorisation = useAuthorisation({
    codeOnly: true,
    sentChallenge: route.params.challenge,
    async requestChallenge() {
      const { challengeId } = latest.current;
      latest.current = await resend({
        body: { challengeId, language },
      }).unwrap();
      return latest.current;
    },
    confirm: ({ challengeId, code = '' }) =>
      verify({ body: { challengeId, code } }).unwrap(),
    onAuthorised: answer => dispatch(completeSignIn(answer)),
    onRefused(failure) {
      if (isLockOut(failure)) {
        navigation.replace('Locked', { lockedUntil: failure.lockedUntil });
      }
    },
  });

  // Once the server has dropped this sign-in, only the password starts another.
  const over =
    authorisation.closed || authorisation.failure?.code === 'challengeInvalid';

  return (
    <Screen
      title={t('auth.signIn.title')}
      footer={
        over ? (
          <Button
            label={t('auth.signIn.again')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <AuthorisationButtons
            authorisation={authorisation}
            label={t('auth.signIn.submit')}
          />
        )
      }
    >
      <IntroCard
        icon={MessageSquareLock}
        title={t('auth.signIn.codeTitle')}
        message={t('auth.signIn.codeMessage')}
      />
      <AuthorisationCard authorisation={authorisation} purpose="signIn" />
      <Notice icon={ShieldCheck} message={t('auth.signIn.keepSecret')} />
    </Screen>
  );
};

export default SignInCodeScreen;
