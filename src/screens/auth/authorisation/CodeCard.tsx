import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../helper/accessibility';
import { useErrorText } from '../../../helper/useErrorText';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import CodeInput from './CodeInput';
import type { SentCode } from './progress';
import type { Authorisation } from './useAuthorisation';

/** A new code voids the last, so the first SMS is given time to arrive. */
const RESEND_AFTER_MS = 30_000;

const ABOUT_THE_CODE = ['wrongCode', 'challengeExpired'];

export type Purpose = 'payment' | 'order' | 'signature' | 'change' | 'signIn';

interface Props {
  authorisation: Authorisation;
  sent: SentCode;
  purpose: Purpose;
}

const asClock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const CodeCard = ({ authorisation, sent, purpose }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { failure, running, busy } = authorisation;
  const secondsLeft = useSecondsUntil(sent.validUntil);
  const secondsToResend = useSecondsUntil(
    Math.min(sent.sentAt + RESEND_AFTER_MS, sent.validUntil),
  );
  const expired = secondsLeft === 0;
  const title = expired
    ? t('auth.code.expired')
    : t('auth.code.sentTo', { ending: sent.phoneEnding });
  useAnnouncement(title);

  return (
    <Card>
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {expired
            ? t('auth.code.askAgain')
            : `${t(`auth.code.validFor.${purpose}`)} · ${asClock(secondsLeft)}`}
        </Text>
      </View>
      {!expired && (
        <CodeInput
          authorisation={authorisation}
          // Elsewhere the keyboard would cover what is being approved.
          autoFocus={purpose === 'signIn'}
        />
      )}
      {failure && !(expired && ABOUT_THE_CODE.includes(failure.code)) && (
        <Notice tone="error" message={errorText(failure)} />
      )}
      {secondsToResend > 0 ? (
        <Text variant="caption" tone="muted" align="center">
          {t('auth.code.resendIn', { time: asClock(secondsToResend) })}
        </Text>
      ) : (
        <Button
          compact
          variant={expired ? 'outlined' : 'text'}
          label={t('auth.code.resend')}
          onPress={authorisation.sendCode}
          loading={running === 'sending'}
          disabled={busy}
          needsNetwork
        />
      )}
    </Card>
  );
};

export default CodeCard;
