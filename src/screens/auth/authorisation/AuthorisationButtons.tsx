import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH } from '../../../../domain/auth/rules';
import { useErrorText } from '../../../helper/useErrorText';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import type { Authorisation } from './useAuthorisation';

interface Props {
  authorisation: Authorisation;
  /** Names the deed: "Send €40.00". */
  label: string;
}

const AuthorisationButtons = ({ authorisation, label }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { biometrics, sent, code, failure, running, busy, enabled } =
    authorisation;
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
        {authorisation.cellsOutOfSight && !code && !expired && (
          <Button
            compact
            variant="text"
            icon={ArrowDown}
            label={t('auth.code.enter')}
            onPress={() => authorisation.cells.current?.focus()}
          />
        )}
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
  return (
    <>
      {failure && <Notice tone="error" message={errorText(failure)} />}
      {biometrics && (
        <Button
          {...sendCode}
          variant="outlined"
          icon={MessageSquareText}
          label={t('auth.code.useInstead')}
        />
      )}
      <Button {...(biometrics ? sign : sendCode)} label={label} />
    </>
  );
};

export default AuthorisationButtons;
