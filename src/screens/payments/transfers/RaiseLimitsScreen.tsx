import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { limitsInForce } from '../../../../domain/transfers/instantLimits';
import { useFormat } from '../../../helper/useFormat';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useChallengeInstantLimitsMutation,
  useSetInstantLimitsMutation,
} from '../../../store/api/transfers';
import AuthorisationButtons from '../../auth/authorisation/AuthorisationButtons';
import AuthorisationCard from '../../auth/authorisation/AuthorisationCard';
import { useAuthorisation } from '../../auth/authorisation/useAuthorisation';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import TileHeading from '../../components/TileHeading';
import { showToast } from '../../components/toast';

const RaiseLimitsScreen = ({
  route,
  navigation,
}: ScreenProps<'RaiseLimits'>) => {
  const { limits } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const [challenge] = useChallengeInstantLimitsMutation();
  const [setLimits] = useSetInstantLimitsMutation();
  const { perPaymentCents, perDayCents } = limitsInForce(limits);
  const authorisation = useAuthorisation({
    requestChallenge: method =>
      challenge({ body: { ...limits, method } }).unwrap(),
    confirm: proof => setLimits({ body: { ...limits, proof } }).unwrap(),
    onAuthorised() {
      showToast(t('transfers.limits.saved'));
      // The form underneath has done its job too.
      if (navigation.isFocused()) navigation.pop(2);
    },
  });

  return (
    <Screen
      title={t('transfers.limits.title')}

      footer={
        <AuthorisationButtons
          authorisation={authorisation}
          label={t('transfers.limits.raise')}
        />
      }
    >
      <Card>
        <TileHeading
          icon={Zap}
          title={t('transfers.limits.raising')}
          subtitle={t('transfers.limits.inForce')}
        />
        <Divider />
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

export default RaiseLimitsScreen;
