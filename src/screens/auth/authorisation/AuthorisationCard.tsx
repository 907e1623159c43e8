import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../helper/useErrorText';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Skeleton from '../../components/Skeleton';
import CodeCard, { type Purpose } from './CodeCard';
import type { Authorisation } from './useAuthorisation';

interface Props {
  authorisation: Authorisation;
  purpose: Purpose;
}

const AuthorisationCard = ({ authorisation, purpose }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { sent, failure, closed, running } = authorisation;

  return (
    <>
      {authorisation.biometricsFailed && !closed && (
        <Notice tone="warning" message={t('auth.biometrics.failed')} />
      )}
      {sent && !closed && (
        <CodeCard authorisation={authorisation} sent={sent} purpose={purpose} />
      )}
      {!sent && running === 'sending' && (
        <Card>
          <Skeleton width="65%" height={18} />
          <Skeleton width="80%" height={14} />
          <Skeleton height={54} />
        </Card>
      )}
      {failure && closed && (
        <Notice tone="error" message={errorText(failure)} />
      )}
      {authorisation.unanswered && (
        <Notice tone="warning" message={t('auth.code.unanswered')} />
      )}
    </>
  );
};

export default AuthorisationCard;
