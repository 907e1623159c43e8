import { useTranslation } from 'react-i18next';
import {
  limitsInForce,
  type InstantLimits,
} from '../../../../domain/transfers/instantLimits';
import { useFormat } from '../../../helper/useFormat';
import {
  useChallengeInstantLimitsMutation,
  useSetInstantLimitsMutation,
} from '../../../store/api/transfers';
import AuthorisationButtons from '../../auth/authorisation/AuthorisationButtons';
import AuthorisationCard from '../../auth/authorisation/AuthorisationCard';
import { useAuthorisation } from '../../auth/authorisation/useAuthorisation';
import Card from '../../components/Card';
import FactRow from '../../components/FactRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';

interface Props {
  limits: InstantLimits;
  onRaised(): void;
  onBack(): void;
}

const RaiseLimitsStep = ({ limits, onRaised, onBack }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [challenge] = useChallengeInstantLimitsMutation();
  const [setLimits] = useSetInstantLimitsMutation();
  const { perPaymentCents, perDayCents } = limitsInForce(limits);
  const authorisation = useAuthorisation({
    requestChallenge: method =>
      challenge({ body: { ...limits, method } }).unwrap(),
    confirm: proof => setLimits({ body: { ...limits, proof } }).unwrap(),
    onAuthorised: onRaised,
  });

  return (
    <Screen
      title={t('transfers.limits.title')}
      onBack={onBack}
      footer={
        <AuthorisationButtons
          authorisation={authorisation}
          label={t('transfers.limits.raise')}
        />
      }
    >
      <Card>
        <Text role="heading" aria-level={2} variant="heading">
          {t('transfers.limits.raising')}
        </Text>
        <FactRow
          label={t('transfers.limits.perPayment')}
          value={format.money(perPaymentCents)}
        />
        <FactRow
          label={t('transfers.limits.perDay')}
          value={format.money(perDayCents)}
        />
      </Card>
      <Notice tone="warning" message={t('transfers.limits.fraudWarning')} />
      <AuthorisationCard authorisation={authorisation} purpose="change" />
    </Screen>
  );
};

export default RaiseLimitsStep;
