import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH } from '../../../../domain/auth/rules';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import Button from '../../components/Button';
import type { Authorisation } from './useAuthorisation';

interface Props {
  authorisation: Authorisation;
  /** Names the deed: "Send €40.00". */
  label: string;
}

const AuthorisationButtons = ({ authorisation, label }: Props) => {
  const { t } = useTranslation();
  const { biometrics, sent, code, running, busy, enabled } = authorisation;
  const expired = useSecondsUntil(sent?.validUntil ?? 0) === 0;
  if (authorisation.closed) return null;

  const during = (step: typeof running, ready = true) => ({
    loading: running === step,
    disabled: busy || !enabled || !ready,
    needsNetwork: true,
  });
  const sendCode = { ...during('sending'), onPress: authorisation.sendCode };
  const sign = {
    ...during('signing'),
    icon: biometrics?.icon,
    onPress: authorisation.signWithBiometrics,
  };

  if (sent) {
    return (
      <>
        {biometrics && (
          <Button
            {...sign}
            variant="outlined"
            label={t(`auth.biometrics.use.${biometrics.sensor}`)}
          />
        )}
        <Button
          {...during('checkingCode', code.length === CODE_LENGTH && !expired)}
          label={label}
          onPress={authorisation.submitCode}
        />
      </>
    );
  }
  if (!biometrics) return <Button {...sendCode} label={label} />;
  return (
    <>
      <Button
        {...sendCode}
        variant="outlined"
        icon={MessageSquareText}
        label={t('auth.code.useInstead')}
      />
      <Button {...sign} label={label} />
    </>
  );
};

export default AuthorisationButtons;
